import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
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
  const status = useApiQuery(checkInsApi.getCheckInStatus, {}, { changesRarely: true });
  const [isClaimed, setIsClaimed] = useState(false);
  const claim = useCommand(checkInsApi.claimCheckInPrompt, {
    onSuccess({ shouldShow }) {
      if (shouldShow) setIsClaimed(true);
      return status.refetch();
    },
  });

  // The user may have opened a sheet during the claim, and iOS never presents a second modal beside the first.
  if (isClaimed && isFocused && !hasOpenSheet) {
    setIsClaimed(false);
    sheet.open();
  }

  const shouldClaim = status.data?.isDue && isFocused && !hasOpenSheet;
  const claimPrompt = useEffectEvent(() => claim.runInBackground({}));
  useEffect(() => {
    if (shouldClaim) claimPrompt();
  }, [shouldClaim]);

  return sheet.isOpen && <CheckInSheet onClose={sheet.close} />;
}
