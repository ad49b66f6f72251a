import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { IconCircle } from '../../ui/avatar';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { Card, Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Hint, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SupportLink } from '../support/support-link';
import { ToothMark } from './tooth-mark';

function Benefit({ icon, title, detail }: { icon: IconName; title: string; detail: string }): ReactNode {
  return (
    <Row gap={12}>
      <IconCircle icon={icon} />
      <Stack gap={0} isFlexible>
        <Text isStrong>{title}</Text>
        <Hint>{detail}</Hint>
      </Stack>
    </Row>
  );
}

export function WelcomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  return (
    <Screen isRoot title="Dental Shifts" width="form" headerActions={<SupportLink />}>
      <Card gap={8} style={{ padding: 24, backgroundColor: colors.accent, borderColor: colors.accent }}>
        <ToothMark />
        <Text variant="title" color="onAccent">
          A sick call at 6:10.{'\n'}Covered by 7:45.
        </Text>
        <Text color="onAccent">Temporary shifts for dentists, hygienists and assistants. Getting started is free.</Text>
      </Card>
      <Card gap={16}>
        <Benefit
          icon="verified"
          title="Verified professionals"
          detail="We check every license before anyone applies."
        />
        <Benefit icon="trend" title="Your rate, your hours" detail="Apply as posted, or send a counter." />
        <Benefit icon="shield" title="Private messaging" detail="Talk without sharing contact details." />
      </Card>
      <Button icon="building" label="I'm an office" onPress={() => navigation.navigate('SignUp', { side: 'office' })} />
      <Button
        icon="person"
        label="I'm a professional"
        onPress={() => navigation.navigate('SignUp', { side: 'professional' })}
      />
      <Button variant="secondary" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Screen>
  );
}
