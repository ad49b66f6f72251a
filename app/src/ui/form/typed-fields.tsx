/** Fields that take what people type, and show what they understood when they lose focus. */
import { formatDate } from '@dental-shifts/domain/local-date';
import { formatMoney } from '@dental-shifts/domain/money';
import { dateInput, minutesInput, rateInput } from '@dental-shifts/domain/typed-input';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './text-field';

export function formatMinutes(minutes: number): string {
  return `${minutes} min`;
}

export function RateField<Values>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      formatText={(text) => rateInput.transform(formatMoney).safeParse(text).data}
      {...props}
    />
  );
}

export function MinutesField<Values>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      formatText={(text) => minutesInput.transform(formatMinutes).safeParse(text).data}
      {...props}
    />
  );
}

export function DateField<Values>(props: TextFieldProps<Values>): ReactNode {
  const formatText = (text: string): string | undefined =>
    dateInput.transform((date) => formatDate(date, 'withYear')).safeParse(text).data;
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      placeholder="MM/DD/YYYY"
      autoCorrect={false}
      formatText={formatText}
      {...props}
    />
  );
}
