import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../core/use-is-online';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADIUS, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'link' | 'quiet';

const VARIANT_COLORS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  link: { foreground: 'accent' },
  quiet: { foreground: 'muted' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  /** The write that the button sends. The button is then busy while it runs, and disabled offline. */
  command?: { isPending: boolean };
  /** Disables the button offline although it only leads to a write. */
  requiresConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  command,
  requiresConnection = command !== undefined,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { foreground, background } = VARIANT_COLORS[variant];
  const isBusy = command?.isPending ?? false;
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={requiresConnection && !isOnline}
      // A busy button ignores presses but stays enabled, so that it keeps the keyboard focus.
      onPress={() => !isBusy && onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.bare,
        style,
      ]}
    >
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[foreground]}
          style={icon ? styles.spinnerAsIcon : StyleSheet.absoluteFill}
        />
      )}
      <Text
        variant={isCompact ? 'small' : 'body'}
        color={foreground}
        isStrong
        isCentered
        style={isBusy && !icon && styles.hidden}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  children?: ReactNode;
}

export function IconButton({ label, icon, onPress, color, isDisabled, children }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.iconButton}>
      <Icon name={icon} size={24} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 8,
    gap: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
  bare: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 4 },
  spinnerAsIcon: { width: 18, height: 18 },
  hidden: { opacity: 0 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
