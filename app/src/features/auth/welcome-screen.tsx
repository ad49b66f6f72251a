import { useId, type ReactNode } from 'react';
import { useAppNavigation, type StackParams } from '../../core/navigation';
import { IconCircle } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Icon, type IconName } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Heading, Hint, Text } from '../../ui/text';
import { useIsSplit } from '../../ui/theme';
import { TouchableCard } from '../../ui/touchable';
import { SupportLink } from '../support/support-link';
import { BrandCard } from './brand-panel';

interface SignUpCardProps {
  side: StackParams['SignUp']['side'];
  icon: IconName;
  label: string;
  detail: string;
}

function SignUpCard({ side, icon, label, detail }: SignUpCardProps): ReactNode {
  const navigation = useAppNavigation();
  const detailId = useId();
  return (
    <TouchableCard
      aria-label={label}
      aria-describedby={detailId}
      accessibilityHint={detail}
      onPress={() => navigation.navigate('SignUp', { side })}
    >
      <Row gap={16}>
        <IconCircle icon={icon} size={52} />
        <Stack gap={2} isFlexible>
          <Text variant="subheading">{label}</Text>
          <Hint id={detailId}>{detail}</Hint>
        </Stack>
        <Icon name="arrowRight" color="accent" />
      </Row>
    </TouchableCard>
  );
}

export function WelcomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const hasBrandPanel = useIsSplit();
  return (
    <Screen isRoot title={hasBrandPanel ? 'Welcome' : 'Dental Shifts'} width="form" headerActions={<SupportLink />}>
      <Stack gap={24} style={hasBrandPanel && { marginTop: 96 }}>
        {!hasBrandPanel && <BrandCard />}
        <Stack>
          <Heading>Getting started is free</Heading>
          <SignUpCard
            side="office"
            icon="building"
            label="I'm an office"
            detail="Post a shift and confirm a verified professional."
          />
          <SignUpCard
            side="professional"
            icon="person"
            label="I'm a professional"
            detail="Find shifts nearby, and apply or name your rate."
          />
        </Stack>
        <Stack gap={8}>
          <Hint isCentered>Already have an account?</Hint>
          <Button variant="secondary" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        </Stack>
      </Stack>
    </Screen>
  );
}
