import { formatTime, toClockTime, toMinutes } from '@dental-shifts/domain/clock-time';
import { createTimeInput } from '@dental-shifts/domain/typed-input';
import type { TimeAnchor } from '@dental-shifts/domain/typed-time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../button';
import { Icon } from '../icon';
import { Sheet } from '../sheet';
import { SectionTitle } from '../text';
import { Touchable } from '../touchable';
import { useDisclosure } from '../use-disclosure';
import { OptionGrid } from './option-grid';
import { TextField, type TextFieldProps } from './text-field';

const FIRST_HOUR = 5;
const LAST_HOUR = 22;
const HOUR_OPTIONS = Array.from({ length: LAST_HOUR - FIRST_HOUR + 1 }, (_, index) => {
  const hour = FIRST_HOUR + index;
  return { value: hour, label: formatTime(toClockTime(hour * 60)).replace(':00', '') };
});
const MINUTE_OPTIONS = [0, 15, 30, 45].map((minute) => ({ value: minute, label: toClockTime(minute).slice(2) }));

/** Makes an end or arrival time be read relative to the typed start, once that is a valid time. */
export function anchorToStart(relation: TimeAnchor['relation'], startText: string): TimeAnchor | undefined {
  const startTime = createTimeInput().safeParse(startText).data;
  return startTime ? { relation, startTime } : undefined;
}

interface TimeSheetProps {
  title: string;
  clockTime: string;
  onChange: (clockTime: string) => void;
  onClose: () => void;
}

function TimeSheet({ title, clockTime, onChange, onClose }: TimeSheetProps): ReactNode {
  const hour = Math.floor(toMinutes(clockTime) / 60);
  const minute = toMinutes(clockTime) % 60;

  function confirmTime(): void {
    onChange(clockTime);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={`Use ${formatTime(clockTime)}`} onPress={confirmTime} />}
    >
      <SectionTitle>Hour</SectionTitle>
      <OptionGrid
        columnCount={6}
        label="Hour"
        options={HOUR_OPTIONS}
        selected={hour}
        onPress={(value) => onChange(toClockTime(value * 60 + minute))}
      />
      <SectionTitle>Minutes</SectionTitle>
      <OptionGrid
        label="Minutes"
        options={MINUTE_OPTIONS}
        selected={minute}
        onPress={(value) => onChange(toClockTime(hour * 60 + value))}
      />
    </Sheet>
  );
}

/** A time that can be typed or picked. */
export function TimeField<Values>({ anchor, ...props }: TextFieldProps<Values> & { anchor?: TimeAnchor }): ReactNode {
  const { form, name, label } = props;
  const picker = useDisclosure();
  const timeInput = createTimeInput(anchor);

  function pickTime(clockTime: string): void {
    form.setValues({ [name]: formatTime(clockTime) } as Partial<Values>);
    props.onEdit?.(formatTime(clockTime));
  }

  const pickerButton = (
    <Touchable
      aria-label={`Pick ${label.toLowerCase()} time`}
      hitSlop={10}
      onPress={picker.open}
      style={styles.pickerButton}
    >
      <Icon name="down" size={16} color="muted" />
    </Touchable>
  );
  return (
    <>
      <TextField
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        style={styles.field}
        accessory={pickerButton}
        formatText={(text) => timeInput.transform(formatTime).safeParse(text).data}
        {...props}
      />
      {picker.isOpen && (
        <TimeSheet
          title={`${label} time`}
          clockTime={timeInput.safeParse(form.values[name]).data ?? '08:00'}
          onChange={pickTime}
          onClose={picker.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Fits "10:30 AM", and three fields side by side on a screen of 375 points.
  field: { minWidth: 109 },
  pickerButton: { width: 24, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 2 },
});
