import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { ListCard, ListRow } from '../../ui/list-row';

export function SuggestionsLink({ shiftId }: { shiftId: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon="people"
        color="accent"
        label="Who can work this shift"
        detail="Ping available professionals nearby"
        onPress={() => navigation.navigate('Suggestions', { shiftId })}
      />
    </ListCard>
  );
}
