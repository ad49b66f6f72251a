import { formatDate } from '@dental-shifts/domain/local-date';
import { formatCount } from '@dental-shifts/domain/plural';
import type { BatchOutput } from '@dental-shifts/domain/shifts/batch';
import { useState, type ReactNode } from 'react';
import { showErrorToast, showToast } from '../../core/toasts';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { IconText } from '../../ui/notice';
import { Text } from '../../ui/text';

interface DatedShift {
  shiftId: string;
  localDate: string;
}

export type ReportBatch = (pastTenseVerb: string, shifts: DatedShift[], submission: Promise<BatchOutput>) => void;

/** Dates by outcome, with the failures first. */
function groupDatesByOutcome(
  pastTenseVerb: string,
  shifts: DatedShift[],
  { results }: BatchOutput,
): [string, string[]][] {
  const datesByOutcome = new Map<string, string[]>();
  for (const { shiftId, localDate } of shifts) {
    const outcome = results.find((result) => result.shiftId === shiftId)?.error ?? pastTenseVerb;
    datesByOutcome.set(outcome, [...(datesByOutcome.get(outcome) ?? []), formatDate(localDate, 'short')]);
  }
  return [...datesByOutcome].sort(
    ([first], [second]) => Number(first === pastTenseVerb) - Number(second === pastTenseVerb),
  );
}

/** Reports a command on several shifts: a toast when all succeeded, else a card with the result for each date. */
export function useBatchReport(): [reportCard: ReactNode, reportBatch: ReportBatch] {
  const [report, setReport] = useState<{ title: string; verb: string; groups: [string, string[]][] } | null>(null);

  function showOutput(verb: string, shifts: DatedShift[], output: BatchOutput): void {
    const successCount = output.results.filter(({ error }) => error === null).length;
    const isComplete = successCount === shifts.length;
    if (isComplete) showToast(`${verb} ${formatCount(successCount, 'shift')}`);
    setReport(
      isComplete
        ? null
        : {
            verb,
            title: `${verb} ${successCount} of ${formatCount(shifts.length, 'shift')}`,
            groups: groupDatesByOutcome(verb, shifts, output),
          },
    );
  }

  const reportCard = report && (
    <Card role="alert" gap={8} style={{ paddingTop: 4 }}>
      <Row isSpread>
        <Text isStrong>{report.title}</Text>
        <Button variant="link" isCompact label="Dismiss" onPress={() => setReport(null)} />
      </Row>
      {report.groups.map(([outcome, dates]) =>
        outcome === report.verb ? (
          <IconText key={outcome} icon="check">
            {outcome} {dates.join(', ')}
          </IconText>
        ) : (
          <IconText key={outcome} icon="alert" color="danger">
            {dates.join(', ')}: {outcome}
          </IconText>
        ),
      )}
    </Card>
  );
  return [
    reportCard,
    (verb, shifts, submission) => void submission.then((output) => showOutput(verb, shifts, output), showErrorToast),
  ];
}
