import { moderationApi } from '@dental-shifts/domain/moderation/api';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListCard, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';

function BlockedRow({ counterpartId, name }: { counterpartId: string; name: string }): ReactNode {
  const unblock = useCommand(moderationApi.unblockCounterpart, { successMessage: 'Unblocked' });
  return (
    <ListRow
      label={name}
      accessory={
        <Button
          variant="link"
          isCompact
          label="Unblock"
          command={unblock}
          onPress={() => unblock.run({ counterpartId })}
        />
      }
    />
  );
}

export function BlockedScreen(): ReactNode {
  return (
    <Screen title="Blocked" width="form">
      <QueryView query={useApiQuery(moderationApi.listBlocks, {})} skeletonCount={1}>
        {(blocks) =>
          blocks.length > 0 ? (
            <ListCard>
              {blocks.map((block) => (
                <BlockedRow key={block.counterpartId} {...block} />
              ))}
            </ListCard>
          ) : (
            <EmptyState
              icon="block"
              title="You haven't blocked anyone"
              message="You can report or block someone from the menu in a conversation."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
