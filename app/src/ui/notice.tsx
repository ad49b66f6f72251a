import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Hint } from './text';
import { RADIUS, TONES, useColors, type ColorName, type Tone } from './theme';

/** A short line of secondary text after an icon. */
export function IconText({
  icon,
  color = 'muted',
  children,
}: {
  icon: IconName;
  color?: ColorName;
  children: ReactNode;
}): ReactNode {
  return (
    <Row align="flex-start" style={{ flexShrink: 1, gap: 6 }}>
      <View style={{ paddingTop: 2 }}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Hint color={color}>{children}</Hint>
    </Row>
  );
}

interface NoticeProps {
  tone?: Exclude<Tone, 'neutral'>;
  icon?: IconName;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({
  tone = 'accent',
  icon = tone === 'accent' ? 'info' : 'alert',
  action,
  children,
}: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      isSpread
      style={{ backgroundColor, borderRadius: RADIUS.control, paddingHorizontal: 12, paddingVertical: action ? 4 : 12 }}
    >
      <IconText icon={icon} color={foreground}>
        {children}
      </IconText>
      {action}
    </Row>
  );
}
