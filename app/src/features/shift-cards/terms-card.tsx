import { formatTime } from '@dental-shifts/domain/clock-time';
import { formatMoney } from '@dental-shifts/domain/money';
import { PAYROLL_LABELS, type ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';
import { calculateTotalCents, formatPaidHours } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';

export function HourlyRate({ rateCents }: { rateCents: number }): ReactNode {
  return (
    <Text variant="heading" style={{ flexShrink: 0 }}>
      {formatMoney(rateCents)}
      <Hint>/h</Hint>
    </Text>
  );
}

function Term({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack gap={0} style={{ flexBasis: '47%' }}>
      <Hint>{label}</Hint>
      <Text isStrong style={{ fontSize: 15 }}>
        {value}
      </Text>
    </Stack>
  );
}

export function TermsCard({
  shift: { terms, payrollType },
  recareMinutes,
}: {
  shift: ShiftSummary;
  recareMinutes: number | null;
}): ReactNode {
  return (
    <Card>
      <Row isSpread>
        <HourlyRate rateCents={terms.rateCents} />
        <Hint>
          <Text variant="small" isStrong>
            {formatMoney(calculateTotalCents(terms))}
          </Text>{' '}
          for {formatPaidHours(terms)}
        </Hint>
      </Row>
      <Divider />
      <Row gap={12} align="flex-start" isWrapping>
        <Term label="Arrival time" value={formatTime(terms.arrivalTime)} />
        {recareMinutes !== null && <Term label="Recare time" value={`${recareMinutes} min per patient`} />}
        <Term label="Unpaid break" value={terms.breakMinutes > 0 ? `${terms.breakMinutes} min` : 'None'} />
        <Term label="Payroll" value={`${PAYROLL_LABELS[payrollType]}, paid by office`} />
      </Row>
      <Hint variant="caption">The office pays directly. Dental Shifts moves no money.</Hint>
    </Card>
  );
}
