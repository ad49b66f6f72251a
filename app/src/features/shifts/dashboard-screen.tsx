import type { Branch, Office } from '@dental-shifts/domain/offices/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppNavigation, type TabParams } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListScreen } from '../../ui/screen';
import { useIsSplit, useIsWide } from '../../ui/theme';
import { BellButton } from '../notifications/bell-button';
import { BranchSwitcher } from '../offices/branch-switcher';
import { useSelectedBranch } from '../offices/use-selected-branch';
import { DashboardLists } from './dashboard-lists';

function buildGreeting(office: Office | undefined, branch: Branch | undefined): string {
  const currentTime = (branch ?? office?.branches[0])?.currentTime;
  if (!office || !currentTime) return 'Dashboard';
  const laterPartOfDay = currentTime < '17:00' ? 'afternoon' : 'evening';
  return `Good ${currentTime < '12:00' ? 'morning' : laterPartOfDay}, ${branch?.name ?? office.name}`;
}

function describeToday(openTodayCount: number): string {
  if (openTodayCount === 0) return 'No open shifts today.';
  return openTodayCount === 1
    ? 'One shift today still needs someone.'
    : `${openTodayCount} shifts today still need someone.`;
}

export function DashboardScreen(): ReactNode {
  const navigation = useAppNavigation();
  const initialShiftId = useRoute<RouteProp<TabParams, 'Dashboard'>>().params?.shiftId;
  const isWide = useIsWide();
  const isSplit = useIsSplit();
  const { office, branch } = useSelectedBranch();
  const counts = useApiQuery(shiftsApi.countOfficeShifts, { branchId: branch?.id }).data;

  const actions = (
    <Row gap={12} isSpread>
      <BranchSwitcher allowsAll />
      {isSplit && <BellButton />}
      <Button
        icon="plus"
        label="Post a shift"
        onPress={() => navigation.navigate('PostShift')}
        style={!isWide && { flexGrow: 1 }}
      />
    </Row>
  );
  return (
    <ListScreen
      isRoot
      title={buildGreeting(office, branch)}
      subtitle={counts ? describeToday(counts.openTodayCount) : ' '}
      width={isSplit ? 'full' : 'readable'}
      headerActions={isSplit ? actions : <BellButton />}
    >
      {!isSplit && actions}
      <DashboardLists key={initialShiftId} initialShiftId={initialShiftId} branchId={branch?.id} counts={counts} />
    </ListScreen>
  );
}
