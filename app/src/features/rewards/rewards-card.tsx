import { formatMoney } from '@dental-shifts/domain/money';
import {
  GIFT_CARD_BRANDS,
  REWARD_AMOUNT_CENTS,
  SHIFTS_PER_REWARD,
  rewardsApi,
  type Reward,
} from '@dental-shifts/domain/rewards/api';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../core/queries';
import { useCurrentUser } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { toOptions } from '../../ui/chip';
import { ChipsField } from '../../ui/form/choice-fields';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Icon } from '../../ui/icon';
import { Card, Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { Hint, Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/theme';
import { useDisclosure } from '../../ui/use-disclosure';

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

function RedeemSheet({ reward, onClose }: { reward: Reward; onClose: () => void }): ReactNode {
  const redemption = useCommand(rewardsApi.redeemReward, {
    successMessage: "We'll email your gift card",
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    defaultValues: { rewardId: reward.id, brand: '' },
    schema: rewardsApi.redeemReward.input,
    onSubmit: redemption.submit,
  });
  return (
    <Sheet
      title={`Redeem ${formatMoney(reward.amountCents)}`}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Request gift card" />}
    >
      <Text color="muted">We send it to {useCurrentUser().email}.</Text>
      <ChipsField form={form} name="brand" label="Brand" options={toOptions(GIFT_CARD_BRANDS)} />
    </Sheet>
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
