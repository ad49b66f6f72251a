import { useDeferredValue, type ReactNode } from 'react';
import { Row, Stack } from './layout';
import { ScrollArea, type FrameProps } from './screen';
import { Heading, Hint } from './text';
import { MIN_TOUCH_SIZE } from './theme';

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

/** A scrolling column whose first card lines up with that of a list beside it. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactNode {
  return <ScrollArea style={{ paddingTop: 0 }}>{children}</ScrollArea>;
}

/** Side by side when `isSplit`, and otherwise `left` above `right`. */
export function Columns({ isSplit, left, right }: { isSplit: boolean; left: ReactNode; right: ReactNode }): ReactNode {
  // On a phone `right` starts below the fold, so the first paint need not wait for it.
  const showsRight = useDeferredValue(true, isSplit);
  return (
    <Stack gap={isSplit ? 24 : 12} style={isSplit && { flexDirection: 'row' }}>
      <Stack isFlexible={isSplit}>{left}</Stack>
      <Stack isFlexible={isSplit}>{showsRight && right}</Stack>
    </Stack>
  );
}
