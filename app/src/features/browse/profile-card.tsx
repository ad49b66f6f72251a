import { MAX_RELIABILITY } from '@dental-shifts/domain/bookings/reliability';
import { formatCount } from '@dental-shifts/domain/plural';
import type { ProviderSummary } from '@dental-shifts/domain/providers/provider-summary';
import { formatRatingWithCount } from '@dental-shifts/domain/ratings/rating-summary';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { FactGrid } from '../../ui/fact-grid';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { FavoriteButton } from '../provider-cards/favorite-button';
import { ProviderBadges } from '../provider-cards/provider-identity';

export function ProfileCard({ provider }: { provider: ProviderSummary }): ReactNode {
  const { fullName, role, rating, reliability, completedShiftCount, experienceYears, skills, software } = provider;
  const hasSelfReport = experienceYears !== null || skills.length + software.length > 0;
  return (
    <Card>
      <Row gap={12}>
        <Avatar name={fullName} />
        <Stack gap={0} isFlexible>
          <Text variant="heading">{fullName}</Text>
          <Hint>{ROLE_LABELS[role]}</Hint>
        </Stack>
      </Row>
      <ProviderBadges provider={provider} />
      <Divider />
      <FactGrid
        valuesByLabel={{
          Rating: formatRatingWithCount(rating),
          Reliability: `${reliability} of ${MAX_RELIABILITY}`,
          'Completed shifts': String(completedShiftCount),
          Experience: experienceYears === null ? '' : formatCount(experienceYears, 'year'),
          Skills: skills.join(', '),
          Software: software.join(', '),
        }}
      />
      {hasSelfReport && <Hint variant="caption">Experience, skills and software are self-reported.</Hint>}
      <FavoriteButton provider={provider} />
    </Card>
  );
}
