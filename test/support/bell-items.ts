import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import type { NotificationType } from '@dental-shifts/domain/notifications/notification-type';
import type { Account } from '../../dev/fixtures/accounts';

export async function listBellItems(account: Account, type: NotificationType) {
  const { items } = await account.call(notificationsApi.listNotifications, {});
  return items.filter((item) => item.type === type);
}

/** The keys of `accountsByName`, each once for every bell item of `type` that its account has. */
export async function listNotifiedNames(accountsByName: Record<string, Account>, type: NotificationType) {
  const namesPerAccount = await Promise.all(
    Object.entries(accountsByName).map(async ([name, account]) => (await listBellItems(account, type)).map(() => name)),
  );
  return namesPerAccount.flat();
}
