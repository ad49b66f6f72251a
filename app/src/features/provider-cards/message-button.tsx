import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Button } from '../../ui/button';

/** Renders nothing when `conversationId` is null. */
export function MessageButton({ conversationId }: { conversationId: string | null }): ReactNode {
  const navigation = useAppNavigation();
  if (!conversationId) return null;
  return (
    <Button
      variant="secondary"
      isCompact
      label="Message"
      onPress={() => navigation.navigate('Conversation', { conversationId })}
    />
  );
}
