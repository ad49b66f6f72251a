import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../core/toasts';
import { environment } from '../platform/environment';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, useColors, useIsWide } from './theme';

/** At the top, where an on-screen keyboard cannot hide it. On a desktop it is above the footer, clear of the title. */
export function ToastView(): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const { toast } = useToastStore();
  const position = useIsWide() && environment.hasHardwareKeyboard ? { bottom: 96 } : { top: top + 12 };
  const isError = toast?.tone === 'error';
  return (
    <View role="status" style={[styles.region, position]}>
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
