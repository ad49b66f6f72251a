import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { Columns } from '../../ui/split-layout';
import { useIsSplit } from '../../ui/theme';
import { BellButton } from '../notifications/bell-button';
import { RewardsCard } from '../rewards/rewards-card';
import { ScheduleCalendar } from './schedule-calendar';
import { ApplicationsSection, InvitationsSection, LaterShiftsSection, NextShiftSection } from './upcoming-sections';

export function ScheduleScreen(): ReactNode {
  const isSplit = useIsSplit();
  const month = (
    <>
      {!isSplit && <NextShiftSection />}
      <ScheduleCalendar />
      <RewardsCard />
    </>
  );
  const lists = (
    <>
      {isSplit && <NextShiftSection />}
      <InvitationsSection />
      <ApplicationsSection />
      <LaterShiftsSection />
    </>
  );
  return (
    <Screen isRoot title="My Schedule" width={isSplit ? 'full' : 'readable'} headerActions={<BellButton />}>
      <Columns isSplit={isSplit} left={month} right={lists} />
    </Screen>
  );
}
