import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { Columns } from '../../ui/split-layout';
import { useIsSplit } from '../../ui/theme';
import { BellButton } from '../notifications/bell-button';
import { PushDeniedBanner } from '../notifications/push-denied-banner';
import { AccountSections } from './account-sections';

interface AccountTabProps {
  title: string;
  /** Spans both columns of a wide window. */
  summary: ReactNode;
  children: ReactNode;
}

/** The frame of a provider's Profile and of an office's Settings, with the sections that they share. */
export function AccountTab({ title, summary, children }: AccountTabProps): ReactNode {
  const isSplit = useIsSplit();
  return (
    <Screen isRoot title={title} width={isSplit ? 'full' : 'readable'} headerActions={<BellButton />}>
      <PushDeniedBanner />
      {summary}
      <Columns isSplit={isSplit} left={children} right={<AccountSections />} />
    </Screen>
  );
}
