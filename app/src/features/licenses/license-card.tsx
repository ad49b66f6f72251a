import type { License } from '@dental-shifts/domain/licenses/api';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { getStateName } from '@dental-shifts/domain/us-states';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card, Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Hint, Text } from '../../ui/text';
import { FileButton } from '../uploads/file-button';
import { LICENSE_ACTION_LABELS, LICENSE_BADGES, formatExpiry } from './license-text';

interface LicenseCardProps {
  license: License;
  /** A newer copy for the same state is listed too, and has the button. */
  hasNewerCopy: boolean;
}

export function LicenseCard({ license, hasNewerCopy }: LicenseCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { state, status, role, fullName, licenseNumber, reviewReason } = license;
  return (
    <Card gap={8}>
      <Row isSpread>
        <Text variant="subheading">{getStateName(state)}</Text>
        <Badge {...LICENSE_BADGES[status]} />
      </Row>
      <Stack gap={0}>
        <Hint>
          {fullName} · {ROLE_LABELS[role]} · {licenseNumber ?? 'No state license'}
        </Hint>
        <Hint>{formatExpiry(license.expiresOn)}</Hint>
      </Stack>
      {reviewReason ? <Notice tone="warning">{reviewReason}</Notice> : null}
      <Row isSpread align="flex-end">
        <Stack gap={0} isFlexible>
          {license.files.map((file) => (
            <FileButton key={file.id} file={file} />
          ))}
        </Stack>
        {!hasNewerCopy && (
          <Button
            variant="secondary"
            isCompact
            label={LICENSE_ACTION_LABELS[status]}
            onPress={() => navigation.navigate('License', { state })}
          />
        )}
      </Row>
    </Card>
  );
}
