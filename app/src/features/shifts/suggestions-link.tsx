import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { ListCard, ListRow } from '../../ui/list-row';

export function SuggestionsLink({ shift, label }: { shift: OfficeShift; label: string }): ReactNode {
  const { id: shiftId, pingCount } = shift;
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon="people"
        color="accent"
        label={label}
        detail={pingCount > 0 ? `${pingCount} pinged and yet to answer` : 'Ping available professionals nearby'}
        onPress={() => navigation.navigate('Suggestions', { shiftId })}
      />
    </ListCard>
  );
}
