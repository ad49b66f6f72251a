import { preventTimeWrapping } from '@dental-shifts/domain/clock-time';
import { formatInstant } from '@dental-shifts/domain/instant';
import { notificationsApi, type Notification } from '@dental-shifts/domain/notifications/api';
import type { NotificationType } from '@dental-shifts/domain/notifications/notification-type';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { IconCircle } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { ListScreen } from '../../ui/screen';
import { Hint, Text } from '../../ui/text';
import { TouchableCard } from '../../ui/touchable';
import { useOpenNotification } from './use-open-notification';
import { useUnreadCounts } from './use-unread-counts';

const ICONS_BY_TYPE: Partial<Record<NotificationType, IconName>> = {
  shiftPosted: 'zap',
  shiftReopened: 'zap',
  pingReceived: 'send',
  applicationReceived: 'person',
  counterReceived: 'trend',
  bookingConfirmed: 'check',
  bookingCancelled: 'close',
  ratingReminder: 'star',
  rewardEarned: 'gift',
  rewardSent: 'gift',
  messageReceived: 'message',
  licenseVerified: 'verified',
  ticketReplied: 'support',
  ticketResolved: 'support',
};

const WARNING_TYPES: NotificationType[] = [
  'bookingCancelled',
  'problemReported',
  'licenseRejected',
  'licenseExpiring',
  'licenseExpired',
  'calendarSyncFailed',
  'calendarDisconnected',
];

function NotificationCard({ notification, onPress }: { notification: Notification; onPress: () => void }): ReactNode {
  const { type, title, body, branchName, isRead, createdAt } = notification;
  return (
    <TouchableCard onPress={onPress}>
      <Row gap={12} align="flex-start">
        <IconCircle icon={ICONS_BY_TYPE[type] ?? 'bell'} tone={WARNING_TYPES.includes(type) ? 'warning' : 'accent'} />
        <Stack gap={4} isFlexible>
          <Row align="flex-start" isSpread>
            <Text isStrong={!isRead}>{title}</Text>
            {!isRead && <Badge tone="accent" label="New" />}
          </Row>
          <Hint>{preventTimeWrapping(body)}</Hint>
          <Row isWrapping>
            {branchName ? <Badge icon="building" label={branchName} /> : null}
            <Hint variant="caption">{formatInstant(createdAt)}</Hint>
          </Row>
        </Stack>
      </Row>
    </TouchableCard>
  );
}

export function NotificationsScreen(): ReactNode {
  const openNotification = useOpenNotification();
  const markRead = useCommand(notificationsApi.markNotificationsRead);
  const hasUnread = useUnreadCounts().notificationCount > 0;
  return (
    <ListScreen
      title="Notifications"
      headerActions={
        hasUnread && (
          <Button variant="link" isCompact label="Mark all read" command={markRead} onPress={() => markRead.run({})} />
        )
      }
    >
      <PagedList
        query={usePagedQuery(notificationsApi.listNotifications, {})}
        getKey={({ notificationId }) => notificationId}
        empty={{ icon: 'bell', title: 'Nothing yet', message: 'News about your shifts appears here as it happens.' }}
        renderItem={(notification) => (
          <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
        )}
      />
    </ListScreen>
  );
}
