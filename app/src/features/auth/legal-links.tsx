import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { usePublicSettings } from '../../core/use-public-settings';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Hint } from '../../ui/text';

export function LegalLinks(): ReactNode {
  const { termsUrl, privacyUrl } = usePublicSettings();
  if (!termsUrl && !privacyUrl) return null;
  return (
    <Stack gap={0} align="center">
      <Hint>By creating an account you accept our</Hint>
      <Row gap={16}>
        {termsUrl ? (
          <Button variant="link" isCompact label="Terms" onPress={() => void Linking.openURL(termsUrl)} />
        ) : null}
        {privacyUrl ? (
          <Button variant="link" isCompact label="Privacy policy" onPress={() => void Linking.openURL(privacyUrl)} />
        ) : null}
      </Row>
    </Stack>
  );
}
