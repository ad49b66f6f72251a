import type { ReactNode } from 'react';
import { ICONS } from './icon-set';
import { useColors, type ColorName } from './theme';

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the text or the control around it carries the meaning. */
export function Icon({ name, size = 20, color = 'text', isFilled }: IconProps): ReactNode {
  const colors = useColors();
  const Glyph = ICONS[name];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={1.8}
      style={{ flexShrink: 0 }}
    />
  );
}
