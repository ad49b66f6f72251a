import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session';
import { Avatar } from '../../ui/avatar';
import { Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';

export function AccountIdentity({ name, roleLabel }: { name: string; roleLabel: string }): ReactNode {
  return (
    <Row gap={12}>
      <Avatar name={name} />
      <Stack gap={0} isFlexible>
        <Text variant="subheading">{name}</Text>
        <Hint>
          {roleLabel} · {useCurrentUser().email}
        </Hint>
      </Stack>
    </Row>
  );
}
