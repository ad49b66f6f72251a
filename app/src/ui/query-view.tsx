import { ApiError } from '@dental-shifts/domain/errors';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useIsOnline } from '../core/use-is-online';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Card, Stack } from './layout';
import { Notice } from './notice';
import { RADIUS, useColors } from './theme';

const SKELETON_LINE_WIDTHS: DimensionValue[] = ['55%', '80%', '35%'];

function Skeleton({ cardCount }: { cardCount: number }): ReactNode {
  const backgroundColor = useColors().hairline;
  return (
    <Stack role="progressbar" aria-label="Loading">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {SKELETON_LINE_WIDTHS.map((width, lineIndex) => (
            <View key={lineIndex} style={{ width, height: 14, borderRadius: RADIUS.badge, backgroundColor }} />
          ))}
        </Card>
      ))}
    </Stack>
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'>;
  skeletonCount?: number;
  children: (data: Data) => ReactNode;
}

/** Supplies the loading, offline and error states, so that no screen can forget one. */
export function QueryView<Data>({
  query: { data, error },
  skeletonCount = 3,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  // An outage fails the screen's other queries too, and some of them have no Retry of their own.
  const retry = { label: 'Retry', onPress: () => void queryClient.refetchQueries({ type: 'active' }) };

  // Cached data must not outlive the right to see it.
  if (error instanceof ApiError && ['notFound', 'expired'].includes(error.code))
    return <EmptyState icon="search" title={error.message} />;
  if (data === undefined) {
    if (!isOnline)
      return (
        <EmptyState icon="offline" title="Not saved on this device" message="It will load when you're back online." />
      );
    return error ? (
      <EmptyState icon="alert" title="That didn't load" message={error.message} action={retry} />
    ) : (
      <Skeleton cardCount={skeletonCount} />
    );
  }
  return (
    <>
      {error && isOnline && (
        <Notice tone="warning" action={<Button variant="link" isCompact {...retry} />}>
          This may be out of date.
        </Notice>
      )}
      {children(data)}
    </>
  );
}
