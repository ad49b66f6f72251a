import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { usePushPermission } from './use-push';

export function PushDeniedBanner(): ReactNode {
  if (usePushPermission() !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="bellOff"
      action={<Button variant="link" isCompact label="Turn on" onPress={() => void Linking.openSettings()} />}
    >
      Push notifications are off. You will only see news in the bell.
    </Notice>
  );
}
