import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { useOpenSheets } from '../../ui/sheet';
import { useDisclosure } from '../../ui/use-disclosure';
import { CheckInSheet } from './check-in-sheet';

/** Opens the check-in when it is due, but only on a tab with nothing over it, so that it interrupts no task. */
export function MonthlyCheckIn(): ReactNode {
  const sheet = useDisclosure();
  const isFocused = useIsFocused();
  const hasOpenSheet = useOpenSheets(({ sheetIds }) => sheetIds.length > 0);
  const { data, isFetchedAfterMount, isSuccess } = useApiQuery(checkInsApi.getCheckInStatus, {});
  const claim = useCommand(checkInsApi.claimCheckInPrompt, {
    onSuccess: ({ shouldShow }) => shouldShow && sheet.open(),
  });

  const shouldClaim = isSuccess && isFetchedAfterMount && data.isDue && isFocused && !hasOpenSheet;
  const claimPrompt = useEffectEvent(() => claim.runInBackground({}));
  useEffect(() => {
    if (shouldClaim) claimPrompt();
  }, [shouldClaim]);

  return sheet.isOpen && <CheckInSheet onClose={sheet.close} />;
}
