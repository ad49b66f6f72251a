import type { ReactNode } from 'react';
import type { View } from 'react-native';
import { toggleItem } from '../chip';
import { WEEKDAY_OPTIONS } from './choice-fields';
import { FieldFrame, useFormField, type FieldProps } from './field';
import { OptionGrid } from './option-grid';

export function WeekdaysField<Values>(props: FieldProps<Values, number[]>): ReactNode {
  const [field] = useFormField<Values, number[], View>(props);
  return (
    <FieldFrame {...props} field={field}>
      <OptionGrid
        label={props.label}
        options={WEEKDAY_OPTIONS}
        selected={field.value}
        onPress={(weekday) => field.setValue(toggleItem(field.value, weekday))}
      />
    </FieldFrame>
  );
}
