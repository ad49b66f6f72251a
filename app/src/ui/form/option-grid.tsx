import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '../chip';
import { Text } from '../text';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from '../theme';
import { Touchable } from '../touchable';

interface OptionGridProps<Value> {
  label: string;
  options: Option<Value>[];
  /** Defaults to one row. */
  columnCount?: number;
  /** One value makes the options radio buttons, and a list makes them checkboxes. */
  selected: Value | Value[] | null;
  onPress: (value: Value) => void;
}

/** Short options in cells of equal width. Unlike chips, they do not move when one is selected. */
export function OptionGrid<Value>({
  label,
  options,
  columnCount = options.length,
  selected,
  onPress,
}: OptionGridProps<Value>): ReactNode {
  const colors = useColors();
  const isMultiple = Array.isArray(selected);
  // Rounded down, so that a rounding error cannot wrap the last column.
  const widthPercent = Math.floor(1000 / columnCount) / 10;

  function renderOption(option: Option<Value>): ReactNode {
    const isChecked = isMultiple ? selected.includes(option.value) : selected === option.value;
    const [backgroundColor, borderColor] = isChecked
      ? [colors.accent, colors.accent]
      : [colors.surface, colors.hairline];
    return (
      <View key={option.label} style={[styles.cell, { width: `${widthPercent}%` }]}>
        <Touchable
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={isChecked}
          onPress={() => onPress(option.value)}
          style={[styles.option, { backgroundColor, borderColor }]}
        >
          <Text
            variant="small"
            color={isChecked ? 'onAccent' : 'text'}
            isStrong={isChecked}
            isCentered
            maxFontSizeMultiplier={1.3}
          >
            {option.label}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      {options.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { padding: 2 },
  option: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderWidth: 1, borderRadius: RADIUS.control },
});
