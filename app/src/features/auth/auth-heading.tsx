import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { useIsSplit } from '../../ui/theme';

/** Opens each short form of sign-in and sign-up, and moves it toward the middle of a wide window. */
export function AuthHeading({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap={4} style={{ marginTop: useIsSplit() ? 88 : 8, marginBottom: 8 }}>
      <Heading variant="title">{title}</Heading>
      <Text color="muted">{children}</Text>
    </Stack>
  );
}
