import type { ProviderProfile } from '@dental-shifts/domain/providers/api';
import { formatRating } from '@dental-shifts/domain/ratings/rating-summary';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import type { ReactNode } from 'react';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { useIsSplit } from '../../ui/theme';
import { AccountIdentity } from '../accounts/account-identity';

function Statistic({ value, label }: { value: string | number; label: string }): ReactNode {
  return (
    <Stack gap={0} align="center" style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="heading">{value}</Text>
      <Hint isCentered>{label}</Hint>
    </Stack>
  );
}

export function RecordCard({ fullName, role, reliability, rating, completedShiftCount }: ProviderProfile): ReactNode {
  const isSplit = useIsSplit();
  return (
    <Card style={isSplit && { flexDirection: 'row', alignItems: 'center' }}>
      <Stack isFlexible={isSplit}>
        <AccountIdentity name={fullName} roleLabel={ROLE_LABELS[role]} />
      </Stack>
      {!isSplit && <Divider />}
      <Row align="flex-start" isFlexible={isSplit}>
        <Statistic value={reliability} label="Reliability" />
        {rating ? (
          <Statistic value={formatRating(rating)} label="Average rating" />
        ) : (
          <Statistic value="–" label={formatRating(rating)} />
        )}
        <Statistic value={completedShiftCount} label="Shifts" />
      </Row>
    </Card>
  );
}
