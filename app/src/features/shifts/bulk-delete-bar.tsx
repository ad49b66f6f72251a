import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import { MAX_SERIES_DATES } from '@dental-shifts/domain/shifts/batch';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ReportBatch } from '../shift-cards/use-batch-report';
import { DeleteShiftsButton } from './delete-shifts-button';

interface BulkDeleteBarProps {
  query: PagedQuery<OfficeShift>;
  checkedShifts: OfficeShift[];
  /** Null ends selecting. */
  onChange: (checkedShifts: OfficeShift[] | null) => void;
  reportBatch: ReportBatch;
}

export function BulkDeleteBar({ query, checkedShifts, onChange, reportBatch }: BulkDeleteBarProps): ReactNode {
  const batch = query.data?.slice(0, MAX_SERIES_DATES) ?? [];
  const isWholeList = !query.hasNextPage && batch.length === query.data?.length;
  return (
    <Row gap={12}>
      <Text isStrong style={{ flex: 1 }}>
        {checkedShifts.length} selected
      </Text>
      {batch.length > 0 && (
        <Button
          variant="link"
          isCompact
          label={isWholeList ? 'Select all' : `Select first ${batch.length}`}
          onPress={() => onChange(batch)}
        />
      )}
      {checkedShifts.length > 0 && (
        <DeleteShiftsButton shifts={checkedShifts} reportBatch={reportBatch} onDone={() => onChange(null)} />
      )}
    </Row>
  );
}
