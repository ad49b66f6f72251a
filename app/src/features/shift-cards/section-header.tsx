import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';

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
