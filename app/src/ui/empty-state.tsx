import type { ReactNode } from 'react';
import { IconCircle } from './avatar';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { Stack } from './layout';
import { Hint, Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" style={{ paddingVertical: 32, paddingHorizontal: 16 }}>
      <IconCircle icon={icon} size={64} />
      <Stack gap={4} style={{ maxWidth: 360 }}>
        <Text variant="subheading" isCentered>
          {title}
        </Text>
        {message ? <Hint isCentered>{message}</Hint> : null}
      </Stack>
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}
