import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isActive?: boolean;
  icon?: IconName;
  /** Shows that the chip opens a list of choices. */
  hasMenu?: boolean;
}

export function Chip({ label, isActive, icon, hasMenu, ...props }: ChipProps): ReactNode {
  const colors = useColors();
  const color = isActive ? 'accent' : 'text';
  const [backgroundColor, borderColor] = isActive
    ? [colors.accentTint, colors.accentTint]
    : [colors.surface, colors.hairline];
  return (
    <Touchable {...props} style={[styles.chip, { backgroundColor, borderColor }]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="small" color={color} numberOfLines={1} style={{ fontWeight: isActive ? '600' : '500' }}>
        {label}
      </Text>
      {hasMenu && <Icon name="down" size={16} color={color} />}
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

/** The options of a record from values to labels, or of a list of values that are their own labels. */
export function toOptions<Value extends string>(source: Record<Value, string> | readonly Value[]): Option<Value>[] {
  return Object.entries<string>(source as Record<string, string>).map(([key, label]) => ({
    value: (Array.isArray(source) ? label : key) as Value,
    label,
  }));
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  /** One value makes the chips radio buttons, and a list makes them checkboxes. */
  selected: Value | Value[] | null;
  onPress: (value: Value) => void;
}

export function ChipGroup<Value>({ label, options, selected, onPress }: ChipGroupProps<Value>): ReactNode {
  const isMultiple = Array.isArray(selected);
  return (
    <Row role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} isWrapping>
      {options.map((option) => {
        const isChecked = isMultiple ? selected.includes(option.value) : selected === option.value;
        return (
          <Chip
            key={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChecked}
            label={option.label}
            isActive={isChecked}
            icon={isChecked ? 'check' : undefined}
            onPress={() => onPress(option.value)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    gap: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
