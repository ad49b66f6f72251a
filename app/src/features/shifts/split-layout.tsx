import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout';
import type { FrameProps } from '../../ui/screen';
import { Heading, Hint } from '../../ui/text';
import { MIN_TOUCH_SIZE, useIsSplit } from '../../ui/theme';

interface DetailPaneProps extends Pick<FrameProps, 'title' | 'subtitle' | 'headerActions' | 'children'> {
  /** The region's accessible name. */
  label: string;
}

/** Shows a screen's content beside the list that would otherwise open it. */
export function DetailPane({ label, title, subtitle, headerActions, children }: DetailPaneProps): ReactNode {
  return (
    <Stack role="region" aria-label={label} isFlexible>
      <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Stack gap={0} isFlexible>
          <Heading numberOfLines={1}>{title}</Heading>
          {subtitle ? <Hint numberOfLines={1}>{subtitle}</Hint> : null}
        </Stack>
        {headerActions}
      </Row>
      {children}
    </Stack>
  );
}

/** Side by side where two columns fit, and otherwise `left` above `right`. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  const isSplit = useIsSplit();
  return (
    <Stack gap={isSplit ? 24 : 12} style={isSplit && { flexDirection: 'row' }}>
      <Stack isFlexible={isSplit}>{left}</Stack>
      <Stack isFlexible={isSplit}>{right}</Stack>
    </Stack>
  );
}
