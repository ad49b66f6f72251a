import { formatDate } from '@dental-shifts/domain/local-date';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { formatOffer, type Offer } from '@dental-shifts/domain/shifts/terms';
import type { Row } from '../core/database';

/** "Hygienist · Thu, Jan 7 · $58/h, 8:00 AM – 5:00 PM", for a bell item's body. `offer` replaces the posted terms. */
export function describeShift(shift: Row<'shifts'>, offer: Offer = shift): string {
  return `${ROLE_LABELS[shift.role]} · ${formatDate(shift.localDate, 'medium')} · ${formatOffer(offer)}`;
}
