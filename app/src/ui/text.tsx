import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { FONT_FAMILY, MAX_FONT_SCALE, TYPE_SCALE, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE_SCALE;
  color?: ColorName;
  isStrong?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isStrong,
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_FONT_SCALE.title : MAX_FONT_SCALE.default}
      {...props}
      style={[
        styles.text,
        styles[variant],
        isStrong && styles.strong,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

/** Secondary text. */
export function Hint(props: TextProps): ReactNode {
  return <Text variant="small" color="muted" {...props} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="subheading" {...props} />;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Heading variant="small" color="muted" isStrong style={{ marginTop: 4 }}>
      {children}
    </Heading>
  );
}

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  text: { fontFamily: FONT_FAMILY, flexShrink: 1, minWidth: 0 },
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
