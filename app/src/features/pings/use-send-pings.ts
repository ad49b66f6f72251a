import { pingsApi } from '@dental-shifts/domain/pings/api';
import { formatCount } from '@dental-shifts/domain/plural';
import { showToast } from '../../core/toasts';
import { useCommand, type Command } from '../../core/use-command';

/** `onSent` runs when at least one ping went out. */
export function useSendPings(onSent?: () => void): Command<typeof pingsApi.sendPings> {
  return useCommand(pingsApi.sendPings, {
    onSuccess({ results }) {
      const errors = results.flatMap(({ error }) => error ?? []);
      const sentCount = results.length - errors.length;
      const summary = results.length > 1 ? [`Pinged ${sentCount} of ${results.length}.`] : [];
      if (errors.length > 0) showToast([...summary, ...new Set(errors)].join(' '), 'error');
      else showToast(`Pinged ${formatCount(sentCount, 'professional')}`);
      if (sentCount > 0) onSent?.();
    },
  });
}
