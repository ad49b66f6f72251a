import { formatCount } from '@dental-shifts/domain/plural';
import type { ProviderSummary } from '@dental-shifts/domain/providers/provider-summary';
import { formatRating } from '@dental-shifts/domain/ratings/rating-summary';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Row, Stack } from '../../ui/layout';
import { IconText } from '../../ui/notice';
import { Hint, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface ProviderBadgesProps {
  provider: ProviderSummary;
  /** More badges. */
  children?: ReactNode;
}

export function ProviderBadges({ provider, children }: ProviderBadgesProps): ReactNode {
  const { verifiedStates, distanceMiles } = provider;
  return (
    <Row gap={4} isWrapping>
      {verifiedStates.length > 0 && (
        <Badge tone="accent" icon="verified" label={`Verified in ${verifiedStates.join(', ')}`} />
      )}
      {provider.isFavorite && <Badge tone="accent" icon="heart" label="Favorite" />}
      {distanceMiles !== null && (
        <Badge icon="pin" label={distanceMiles === 0 ? 'Under 1 mi away' : `${distanceMiles} mi away`} />
      )}
      {children}
    </Row>
  );
}

interface ProviderIdentityProps extends ProviderBadgesProps {
  showsRole?: boolean;
}

/** A provider's name and record, as an office sees them. */
export function ProviderIdentity({ provider, showsRole, children }: ProviderIdentityProps): ReactNode {
  const { fullName, rating, reliability, completedShiftCount } = provider;
  return (
    <Stack>
      <Row gap={12}>
        <Avatar name={fullName} />
        <Stack gap={0} isFlexible>
          <Text variant="subheading">
            {fullName}
            {showsRole && <Hint> · {ROLE_LABELS[provider.role]}</Hint>}
          </Text>
          <IconText icon="star">
            {formatRating(rating)} · reliability {reliability}
            {completedShiftCount > 0 && ` · ${formatCount(completedShiftCount, 'shift')}`}
          </IconText>
        </Stack>
      </Row>
      <ProviderBadges provider={provider}>{children}</ProviderBadges>
    </Stack>
  );
}

/** The identity with the self-reported experience. It opens the profile, unless the account was deleted. */
export function ProviderLink({ provider, branchId }: { provider: ProviderSummary; branchId: string }): ReactNode {
  const navigation = useAppNavigation();
  if (provider.distanceMiles === null) return <ProviderIdentity provider={provider} />;

  const { experienceYears, software, skills } = provider;
  const experience = [
    experienceYears !== null && formatCount(experienceYears, 'year'),
    software.join(', '),
    skills.join(', '),
  ].filter(Boolean);
  return (
    <Touchable
      onPress={() => navigation.navigate('Provider', { providerId: provider.id, branchId })}
      style={{ gap: 8 }}
    >
      <ProviderIdentity provider={provider} />
      {experience.length > 0 && <Hint variant="caption">Self-reported: {experience.join(' · ')}</Hint>}
    </Touchable>
  );
}
