import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Hint, Text } from './text';

/** Short labeled values in two columns. An empty value is left out. */
export function FactGrid({ valuesByLabel }: { valuesByLabel: Record<string, string> }): ReactNode {
  const entries = Object.entries(valuesByLabel).filter(([, value]) => value !== '');
  return (
    <Row gap={12} align="flex-start" isWrapping>
      {entries.map(([label, value]) => (
        <Stack key={label} gap={0} style={{ flexBasis: '47%', flexGrow: 1 }}>
          <Hint>{label}</Hint>
          <Text isStrong style={{ fontSize: 15 }}>
            {value}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
