import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../core/toasts';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

/** At the top, where neither the keyboard nor a footer can hide it. */
export function ToastView(): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const { toast } = useToastStore();
  const isError = toast?.tone === 'error';
  return (
    <View role="status" style={[styles.region, { top: top + 12 }]}>
      {toast && (
        <Row style={[styles.toast, { backgroundColor: isError ? colors.danger : colors.text }]}>
          <Icon name={isError ? 'alert' : 'check'} size={18} color="surface" />
          <Text variant="small" color="surface" isStrong>
            {toast.message}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 520,
    flexShrink: 1,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.2)',
  },
});
