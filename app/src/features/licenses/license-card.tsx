import type { License } from '@dental-shifts/domain/licenses/api';
import { formatDate } from '@dental-shifts/domain/local-date';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { getStateName } from '@dental-shifts/domain/us-states';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card, Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Hint, Text } from '../../ui/text';
import { FileButton } from '../uploads/file-button';

export const LICENSE_BADGES: Record<License['status'], BadgeProps> = {
  pending: { label: 'In review', tone: 'warning', icon: 'clock' },
  verified: { label: 'Verified', tone: 'accent', icon: 'verified' },
  rejected: { label: 'Not accepted', tone: 'danger', icon: 'alert' },
  expired: { label: 'Expired', tone: 'danger', icon: 'alert' },
  revoked: { label: 'Revoked', tone: 'danger', icon: 'alert' },
  superseded: { label: 'Replaced' },
};

export function formatExpiry(expiresOn: string | null): string {
  return expiresOn ? `Good through ${formatDate(expiresOn, 'withYear')}` : 'No expiry date';
}

export function LicenseCard({ license }: { license: License }): ReactNode {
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
        <Button
          variant="secondary"
          isCompact
          label={status === 'verified' || status === 'expired' ? 'Renew' : 'Resubmit'}
          onPress={() => navigation.navigate('License', { state })}
        />
      </Row>
    </Card>
  );
}
