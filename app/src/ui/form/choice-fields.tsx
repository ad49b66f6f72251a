import { WEEKDAY_NAMES } from '@dental-shifts/domain/local-date';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipGroup, toggleItem, type Option } from '../chip';
import { Icon, type IconName } from '../icon';
import { useFieldBoxStyle } from '../input';
import { SwitchRow } from '../list-row';
import { MonthCalendar, getPickedAppearance } from '../month-calendar';
import { OptionSheet } from '../option-sheet';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { useDisclosure } from '../use-disclosure';
import { FieldFrame, useFormField, type FieldProps } from './field';

export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, weekday) => ({ value: weekday, label: name.slice(0, 3) }));

type Choice = string | number;

interface ChipsFieldProps<Values, Value> extends FieldProps<Values, Choice | Choice[] | null> {
  options: Option<Value>[];
  onChoose?: (value: Value) => void;
}

/** Chips that choose one value, or several when the field holds a list. */
export function ChipsField<Values, Value extends Choice>({
  options,
  onChoose,
  ...props
}: ChipsFieldProps<Values, Value>): ReactNode {
  const [field, groupRef] = useFormField<Values, Choice | Choice[] | null, View>(props);

  function chooseValue(value: Value): void {
    field.setValue(Array.isArray(field.value) ? toggleItem(field.value, value) : value);
    onChoose?.(value);
  }

  return (
    <FieldFrame {...props} field={field}>
      <View ref={groupRef} tabIndex={-1}>
        <ChipGroup
          label={props.label}
          options={options}
          selected={field.value as Value | Value[] | null}
          onPress={chooseValue}
        />
      </View>
    </FieldFrame>
  );
}

interface SelectFieldProps<Values> extends FieldProps<Values, string> {
  options: Option<string>[];
  icon?: IconName;
  placeholder?: string;
  onChoose?: (value: string) => void;
}

/** Opens its options in a sheet, with a search box when there are many. */
export function SelectField<Values>({
  options,
  icon,
  placeholder = 'Choose',
  onChoose,
  ...props
}: SelectFieldProps<Values>): ReactNode {
  const [field, buttonRef] = useFormField<Values, string, View>(props);
  const sheet = useDisclosure();
  const boxStyle = useFieldBoxStyle(Boolean(field.error));
  const selectedLabel = options.find(({ value }) => value === field.value)?.label;

  function chooseValue(value: string): void {
    field.setValue(value);
    onChoose?.(value);
  }

  return (
    <FieldFrame {...props} field={field}>
      <Touchable
        ref={buttonRef}
        aria-label={`${props.label}: ${selectedLabel ?? placeholder}`}
        onPress={sheet.open}
        style={[boxStyle, { gap: 8, paddingHorizontal: 12 }]}
      >
        {icon && <Icon name={icon} size={18} />}
        <Text color={selectedLabel ? 'text' : 'muted'} numberOfLines={1} style={{ flex: 1 }}>
          {selectedLabel ?? placeholder}
        </Text>
        <Icon name="down" size={18} />
      </Touchable>
      {sheet.isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          selected={field.value}
          onSelect={chooseValue}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}

export function SwitchField<Values>(props: FieldProps<Values, boolean>): ReactNode {
  const [field] = useFormField<Values, boolean, View>(props);
  return <SwitchRow label={props.label} detail={props.hint} isChecked={field.value} onChange={field.setValue} />;
}

interface DatesFieldProps<Values> extends FieldProps<Values, string[]> {
  today: string;
  /** Returns the dates after a tap. By default the tapped date is added or removed. */
  pickDate?: (dates: string[], date: string) => string[];
}

export function DatesField<Values>({ today, pickDate = toggleItem, ...props }: DatesFieldProps<Values>): ReactNode {
  const [field, calendarRef] = useFormField<Values, string[], View>(props);
  return (
    <FieldFrame {...props} field={field}>
      <View ref={calendarRef} tabIndex={-1} role="group" aria-label={props.label}>
        <MonthCalendar
          today={today}
          initialDate={field.value[0]}
          getAppearance={(date) => getPickedAppearance(field.value.includes(date))}
          onPressDate={(date) => field.setValue(pickDate(field.value, date).sort())}
        />
      </View>
    </FieldFrame>
  );
}
