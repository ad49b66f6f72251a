import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Card, Divider, Stack } from './layout';
import { Hint, Text } from './text';
import { RADIUS, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends TouchableProps {
  label: string;
  detail?: string | null;
  icon?: IconName;
  color?: ColorName;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function ListRow({ label, detail, icon, color, accessory, ...props }: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'muted'} />}
      <Stack gap={0} isFlexible>
        <Text color={color}>{label}</Text>
        {detail ? <Hint>{detail}</Hint> : null}
      </Stack>
      {accessory === undefined && props.onPress ? <Icon name="forward" color="muted" /> : accessory}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** Rows in one card, with a line between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap={0} style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.checkMark,
        isChecked
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.fieldBorder },
      ]}
    >
      {isChecked && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

export interface ToggleRowProps extends Omit<ListRowProps, 'onPress' | 'accessory'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...props }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      accessory={<CheckMark isChecked={isChecked} />}
    />
  );
}

/** The track is drawn here, because a native Switch inside the row would be a second control with the same meaning. */
export function SwitchRow({ isChecked, onChange, ...props }: ToggleRowProps): ReactNode {
  const colors = useColors();
  const track = (
    <View
      style={[
        styles.track,
        isChecked
          ? { backgroundColor: colors.accent, alignItems: 'flex-end' }
          : { backgroundColor: colors.fieldBorder },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  );
  return (
    <ListRow {...props} role="switch" aria-checked={isChecked} onPress={() => onChange(!isChecked)} accessory={track} />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: 8,
    gap: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.badge,
  },
  card: { paddingVertical: 4 },
  checkMark: {
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 48, padding: 3, borderRadius: RADIUS.round },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round },
});
