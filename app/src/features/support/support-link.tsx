import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Button } from '../../ui/button';

export function SupportLink(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button variant="link" isCompact icon="support" label="Support" onPress={() => navigation.navigate('Support')} />
  );
}
