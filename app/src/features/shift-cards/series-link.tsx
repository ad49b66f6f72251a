import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { ListCard, ListRow } from '../../ui/list-row';

/** Leads from one date to its series. Renders nothing when `seriesId` is null. */
export function SeriesLink({ seriesId, detail }: { seriesId: string | null; detail: string }): ReactNode {
  const navigation = useAppNavigation();
  if (!seriesId) return null;
  return (
    <ListCard>
      <ListRow
        icon="repeat"
        color="accent"
        label="See all dates"
        detail={detail}
        onPress={() => navigation.navigate('Series', { seriesId }, { pop: true })}
      />
    </ListCard>
  );
}
