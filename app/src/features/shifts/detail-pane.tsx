import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout';
import type { FrameProps } from '../../ui/screen';
import { Heading, Hint } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';

type DetailPaneProps = Pick<FrameProps, 'title' | 'subtitle' | 'headerActions' | 'children'>;

/** Shows a screen's content beside the Dashboard's list. */
export function DetailPane({ title, subtitle, headerActions, children }: DetailPaneProps): ReactNode {
  return (
    <Stack role="region" aria-label="Selected shift" isFlexible>
      <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Stack gap={0} isFlexible>
          <Heading>{title}</Heading>
          <Hint>{subtitle}</Hint>
        </Stack>
        {headerActions}
      </Row>
      {children}
    </Stack>
  );
}
