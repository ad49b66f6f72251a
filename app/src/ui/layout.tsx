import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';
import { RADIUS, useColors, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexAlignType;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
}

export function Stack({ gap = 12, align, isFlexible, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap, alignItems: align }, isFlexible && styles.flexible, style]} />;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  /** Pushes the first and last child to the two ends. */
  isSpread?: boolean;
}

export function Row({ isWrapping, isSpread, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      gap={8}
      align="center"
      {...props}
      style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
    />
  );
}

export function Card({ style, ...props }: StackProps): ReactNode {
  const colors = useColors();
  return (
    <Stack {...props} style={[styles.card, { borderColor: colors.hairline, backgroundColor: colors.surface }, style]} />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().hairline }} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: { padding: 16, borderRadius: RADIUS.card, borderWidth: 1 },
});
