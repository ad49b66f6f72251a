import type { ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Button } from '../../ui/button';

export function EditShiftButton({ shift: { id: shiftId, status } }: { shift: ShiftSummary }): ReactNode {
  const navigation = useAppNavigation();
  if (status !== 'open' && status !== 'filled') return null;
  return (
    <Button
      variant="link"
      isCompact
      label={status === 'open' ? 'Edit shift' : 'Edit notes'}
      onPress={() => navigation.navigate('EditShift', { shiftId })}
    />
  );
}
