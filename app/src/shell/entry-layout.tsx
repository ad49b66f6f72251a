import type { ReactNode } from 'react';
import { BrandPanel } from '../features/auth/brand-panel';
import { Row, Stack } from '../ui/layout';
import { useIsSplit } from '../ui/theme';

/** Wraps the screens that come before the tabs: sign-in, sign-up and onboarding. */
export function EntryLayout({ children }: { children: ReactNode }): ReactNode {
  const isSplit = useIsSplit();
  return (
    <Row gap={0} align="stretch" isFlexible>
      {isSplit && <BrandPanel />}
      <Stack isFlexible style={isSplit && { paddingTop: 24 }}>
        {children}
      </Stack>
    </Row>
  );
}
