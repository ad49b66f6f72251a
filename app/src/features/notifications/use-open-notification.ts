import { notificationsApi, type NotificationTarget } from '@dental-shifts/domain/notifications/api';
import { useAppNavigation, type AppNavigation } from '../../core/navigation';
import { useCommand } from '../../core/use-command';

function navigateToTarget(
  navigation: AppNavigation,
  { type, conversationId, ticketId, shiftId }: NotificationTarget,
): void {
  if (conversationId) navigation.push('Conversation', { conversationId });
  else if (ticketId) navigation.push('Ticket', { ticketId });
  else if (shiftId) navigation.push('Shift', { shiftId });
  else if (type === 'reliabilityChanged') navigation.navigate('Reliability');
  else if (type === 'licenseVerified') navigation.popTo('Tabs', { screen: 'Marketplace' });
  else if (type.startsWith('license')) navigation.navigate('Credentials');
  else navigation.popTo('Tabs', { screen: type.startsWith('reward') ? 'Schedule' : 'Profile' });
}

/** For a tap on a bell item or on its push. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useAppNavigation();
  const markRead = useCommand(notificationsApi.markNotificationsRead);
  return (target) => {
    navigateToTarget(navigation, target);
    markRead.runInBackground({ notificationId: target.notificationId });
  };
}
