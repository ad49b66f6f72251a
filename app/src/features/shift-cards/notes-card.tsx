import type { ReactNode } from 'react';
import { Card, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';

/** Shows the notes that are not empty, and nothing when all are. */
export function NotesCard({ notesByLabel }: { notesByLabel: Record<string, string> }): ReactNode {
  const entries = Object.entries(notesByLabel).filter(([, note]) => note !== '');
  if (entries.length === 0) return null;
  return (
    <Card>
      {entries.map(([label, note]) => (
        <Stack key={label} gap={0}>
          <Hint>{label}</Hint>
          <Text selectable>{note}</Text>
        </Stack>
      ))}
    </Card>
  );
}
