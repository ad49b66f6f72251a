import type { OutputOf } from '@dental-shifts/domain/endpoint';
import { shiftsApi, type DashboardList } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';

export interface DashboardTabsProps {
  list: DashboardList;
  counts: OutputOf<typeof shiftsApi.countOfficeShifts> | undefined;
  onSelect: (list: DashboardList) => void;
}

export function DashboardTabs({ list, counts, onSelect }: DashboardTabsProps): ReactNode {
  const tabs = [
    ['open', `Open ${counts?.openCount ?? ''}`],
    ['booked', `Booked ${counts?.bookedCount ?? ''}`],
    ['past', 'Past'],
  ] as const;
  return (
    <Row role="tablist" gap={4}>
      {tabs.map(([value, label]) => (
        <Chip
          key={value}
          role="tab"
          aria-selected={value === list}
          isActive={value === list}
          label={label}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}
