import type { ReactNode } from 'react';
import type { PagedQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { loadNextPage } from '../../ui/paged-list';

export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      label="Show more"
      command={{ isPending: query.isFetchingNextPage }}
      onPress={() => loadNextPage(query)}
    />
  );
}
