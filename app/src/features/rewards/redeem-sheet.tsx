import { formatMoney } from '@dental-shifts/domain/money';
import { GIFT_CARD_BRANDS, rewardsApi, type Reward } from '@dental-shifts/domain/rewards/api';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { toOptions } from '../../ui/chip';
import { ChipsField } from '../../ui/form/choice-fields';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function RedeemSheet({ reward, onClose }: { reward: Reward; onClose: () => void }): ReactNode {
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
