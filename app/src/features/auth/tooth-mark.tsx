import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorName } from '../../ui/theme';

export function ToothMark({ color }: { color: ColorName }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={52}
      height={52}
      viewBox="26 24 52 52"
      fill="none"
      stroke={useColors()[color]}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M50 31c-4 0-6-3-11-3-6 0-10 5-10 12 0 6 3 9 4 15s2 17 7 17 4-13 10-13 5 13 10 13 6-11 7-17 4-9 4-15c0-7-4-12-10-12-5 0-7 3-11 3z" />
      <Path d="m43 44 5 5 9-9" />
    </Svg>
  );
}
