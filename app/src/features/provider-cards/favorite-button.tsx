import { browseApi } from '@dental-shifts/domain/browse/api';
import type { ProviderSummary } from '@dental-shifts/domain/providers/provider-summary';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';

export function FavoriteButton({ provider: { id, isFavorite } }: { provider: ProviderSummary }): ReactNode {
  const favorite = useCommand(browseApi.setFavorite, {
    successMessage: isFavorite ? 'Removed from favorites' : 'Added. Favorites hear of your new shifts',
  });
  return (
    <Button
      variant="secondary"
      icon="heart"
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      command={favorite}
      onPress={() => favorite.run({ providerId: id, isFavorite: !isFavorite })}
    />
  );
}
