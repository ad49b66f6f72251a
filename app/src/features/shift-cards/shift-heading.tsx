import { formatDate } from '@dental-shifts/domain/local-date';
import type { ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';
import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { formatShiftHours } from './format-shift-hours';

/** `children` are the badges above the date. */
export function ShiftHeading({ shift, children }: { shift: ShiftSummary; children: ReactNode }): ReactNode {
  return (
    <Stack gap={0}>
      <Row gap={4} isWrapping style={{ marginBottom: 8 }}>
        {children}
      </Row>
      <Heading variant="title">{formatDate(shift.localDate, 'long')}</Heading>
      <Text variant="subheading" color="muted" style={{ fontWeight: '500' }}>
        {formatShiftHours(shift)}
      </Text>
    </Stack>
  );
}
