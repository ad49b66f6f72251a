import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useIsSplit } from '../../ui/theme';
import { BellButton } from '../notifications/bell-button';
import { PushDeniedBanner } from '../notifications/push-denied-banner';
import { AccountSections } from './account-sections';

interface AccountTabProps {
  title: string;
  /** Spans both columns of a wide window. */
  summary: ReactNode;
  children: ReactNode;
}

/** The frame of a provider's Profile and of an office's Settings, with the sections that they share. */
export function AccountTab({ title, summary, children }: AccountTabProps): ReactNode {
  const isSplit = useIsSplit();
  return (
    <Screen isRoot title={title} width={isSplit ? 'full' : 'readable'} headerActions={<BellButton />}>
      <PushDeniedBanner />
      {summary}
      <Stack gap={isSplit ? 24 : 12} style={isSplit && { flexDirection: 'row' }}>
        <Stack isFlexible={isSplit}>{children}</Stack>
        <Stack isFlexible={isSplit}>
          <AccountSections />
        </Stack>
      </Stack>
    </Screen>
  );
}
