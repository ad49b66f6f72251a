import { formatMoney } from '@dental-shifts/domain/money';
import { REWARD_AMOUNT_CENTS, SHIFTS_PER_REWARD, rewardsApi, type Reward } from '@dental-shifts/domain/rewards/api';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Card, Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Hint, Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/theme';
import { useDisclosure } from '../../ui/use-disclosure';
import { RedeemSheet } from './redeem-sheet';

function describeRewards(rewards: Reward[]): string {
  const earnedCount = rewards.filter(({ status }) => status === 'earned').length;
  if (earnedCount > 0) return earnedCount === 1 ? 'You earned a gift card' : `You earned ${earnedCount} gift cards`;
  const [latest] = rewards;
  return latest?.brand
    ? `${latest.brand} gift card ${latest.status}`
    : `A gift card for every ${SHIFTS_PER_REWARD} shifts`;
}

function ProgressBar({ count }: { count: number }): ReactNode {
  const colors = useColors();
  return (
    <Row gap={4} aria-hidden>
      {Array.from({ length: SHIFTS_PER_REWARD }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 8,
            borderRadius: RADIUS.round,
            backgroundColor: index < count ? colors.accent : colors.hairline,
          }}
        />
      ))}
    </Row>
  );
}

export function RewardsCard(): ReactNode {
  const sheet = useDisclosure();
  const query = useApiQuery(rewardsApi.getRewards, {});
  const earnedReward = query.data?.rewards.find(({ status }) => status === 'earned');
  return (
    <QueryView query={query} skeletonCount={1}>
      {({ progressCount, rewards }) => (
        <Card>
          <Row gap={12}>
            <Icon name="gift" size={24} color="accent" />
            <Stack gap={0} isFlexible>
              <Text isStrong>
                {progressCount}/{SHIFTS_PER_REWARD} toward next {formatMoney(REWARD_AMOUNT_CENTS)}
              </Text>
              <Hint>{describeRewards(rewards)}</Hint>
            </Stack>
            {earnedReward && <Button variant="secondary" isCompact label="Redeem" onPress={sheet.open} />}
          </Row>
          <ProgressBar count={progressCount} />
          {sheet.isOpen && earnedReward && <RedeemSheet reward={earnedReward} onClose={sheet.close} />}
        </Card>
      )}
    </QueryView>
  );
}
