import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useIsSplit } from '../../ui/theme';
import { BellButton } from '../notifications/bell-button';
import { RewardsCard } from '../rewards/rewards-card';
import { ScheduleCalendar } from './schedule-calendar';
import { ApplicationsSection, InvitationsSection, LaterShiftsSection, NextShiftSection } from './upcoming-sections';

export function ScheduleScreen(): ReactNode {
  const isSplit = useIsSplit();
  return (
    <Screen isRoot title="My Schedule" width={isSplit ? 'full' : 'readable'} headerActions={<BellButton />}>
      <Stack gap={isSplit ? 24 : 12} style={isSplit && { flexDirection: 'row' }}>
        <Stack isFlexible={isSplit}>
          {!isSplit && <NextShiftSection />}
          <ScheduleCalendar />
          <RewardsCard />
        </Stack>
        <Stack isFlexible={isSplit}>
          {isSplit && <NextShiftSection />}
          <InvitationsSection />
          <ApplicationsSection />
          <LaterShiftsSection />
        </Stack>
      </Stack>
    </Screen>
  );
}
