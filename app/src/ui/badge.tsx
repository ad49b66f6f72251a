import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, TONES, useColors, type Tone } from './theme';

const MAX_SHOWN_COUNT = 99;

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" color={foreground} isStrong>
        {label}
      </Text>
    </Row>
  );
}

/** A count on the corner of an icon. The control's label must state the count too. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.count, { backgroundColor: colors.danger }]}>
      <Text variant="caption" color="surface" isStrong allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 4, borderRadius: RADIUS.badge },
  count: {
    position: 'absolute',
    bottom: '52%',
    left: '54%',
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
