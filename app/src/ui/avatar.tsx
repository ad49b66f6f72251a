import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, TONES, useColors, type Tone } from './theme';

interface CircleProps {
  size?: number;
  tone?: Tone;
}

function Circle({ size = 44, tone = 'accent', children }: CircleProps & { children: ReactNode }): ReactNode {
  const backgroundColor = useColors()[TONES[tone].background];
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
  const [firstInitial, ...otherInitials] = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return (
    <Circle>
      <Text color="accent" isStrong allowFontScaling={false}>
        {[firstInitial, otherInitials.at(-1)].join('').toUpperCase()}
      </Text>
    </Circle>
  );
}

export function IconCircle({ icon, size = 44, tone = 'accent' }: CircleProps & { icon: IconName }): ReactNode {
  return (
    <Circle size={size} tone={tone}>
      <Icon name={icon} size={size * 0.45} color={TONES[tone].foreground} />
    </Circle>
  );
}
