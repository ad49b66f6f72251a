import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Button } from '../../ui/button';

export function PostAgainButton({
  shiftId,
  variant = 'secondary',
}: {
  shiftId: string;
  variant?: 'link' | 'secondary';
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      variant={variant}
      isCompact
      icon="repeat"
      label="Post again"
      onPress={() => navigation.navigate('PostShift', { copyOf: shiftId })}
    />
  );
}
