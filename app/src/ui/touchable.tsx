import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { Card } from './layout';
import { RADIUS, useColors } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

function getOpacity({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }): number {
  if (pressed) return 0.65;
  return hovered ? 0.92 : 1;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={(state) => [{ opacity: props.disabled ? 0.45 : getOpacity(state) }, style]}
    />
  );
}

interface TouchableCardProps extends TouchableProps {
  isHighlighted?: boolean;
  children: ReactNode;
}

export function TouchableCard({ isHighlighted, children, ...props }: TouchableCardProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable {...props} style={{ borderRadius: RADIUS.card, outlineOffset: -2 }}>
      <Card style={isHighlighted && { borderColor: colors.accent, borderWidth: 2, padding: 15 }}>{children}</Card>
    </Touchable>
  );
}
