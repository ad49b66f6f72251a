import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

function Circle({ size = 44, children }: { size?: number; children: ReactNode }): ReactNode {
  const backgroundColor = useColors().accentTint;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.round,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      {children}
    </View>
  );
}

export function Avatar({ name }: { name: string }): ReactNode {
  const initials = name.split(/\s+/, 2).map((word) => Array.from(word)[0]);
  return (
    <Circle>
      <Text color="accent" isStrong allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </Circle>
  );
}

export function IconCircle({ icon, size = 44 }: { icon: IconName; size?: number }): ReactNode {
  return (
    <Circle size={size}>
      <Icon name={icon} size={size * 0.45} color="accent" />
    </Circle>
  );
}
