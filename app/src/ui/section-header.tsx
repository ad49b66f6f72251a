import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { Row } from './layout';
import { Heading } from './text';
import { MIN_TOUCH_SIZE } from './theme';

/** As tall without `action` as with it, so that neighboring columns line up. */
export function SectionHeader({ title, action }: { title: string; action?: ButtonProps }): ReactNode {
  return (
    <Row isSpread style={{ minHeight: MIN_TOUCH_SIZE, marginBottom: -8 }}>
      <Heading variant="small" color="muted" isStrong>
        {title}
      </Heading>
      {action && <Button variant="link" isCompact {...action} />}
    </Row>
  );
}
