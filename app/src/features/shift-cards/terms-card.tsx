import { formatTime } from '@dental-shifts/domain/clock-time';
import { formatMoney } from '@dental-shifts/domain/money';
import { PAYROLL_LABELS, type ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';
import { calculateTotalCents, formatPaidHours } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { FactGrid } from '../../ui/fact-grid';
import { Card, Divider, Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';

export function HourlyRate({ rateCents }: { rateCents: number }): ReactNode {
  return (
    <Text variant="heading" style={{ flexShrink: 0 }}>
      {formatMoney(rateCents)}
      <Hint>/h</Hint>
    </Text>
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
      <FactGrid
        valuesByLabel={{
          'Arrival time': formatTime(terms.arrivalTime),
          'Recare time': recareMinutes === null ? '' : `${recareMinutes} min per patient`,
          'Unpaid break': terms.breakMinutes > 0 ? `${terms.breakMinutes} min` : 'None',
          Payroll: `${PAYROLL_LABELS[payrollType]}, paid by office`,
        }}
      />
      <Hint variant="caption">The office pays directly. Dental Shifts moves no money.</Hint>
    </Card>
  );
}
