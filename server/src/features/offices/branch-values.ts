import { createFieldError } from '@dental-shifts/domain/errors';
import { maskContacts } from '@dental-shifts/domain/messaging/mask-contacts';
import type { BranchInput } from '@dental-shifts/domain/offices/api';
import type { Reader, ServerContext } from '../../core/context';
import type { Row } from '../../core/database';
import { locateAddress } from '../../geo/locate-address';
import { findTimeZone, isUsTimeZone } from '../../geo/time-zones';

export type BranchValues = Omit<Row<'branches'>, 'id' | 'officeId' | 'createdAt' | 'deletedAt'>;

/** Calls the geocoder, so it runs before the transaction. */
export async function resolveBranchValues(context: ServerContext & Reader, input: BranchInput): Promise<BranchValues> {
  const coordinates = await locateAddress(context, input.address, 'address.zip');
  const timeZone = input.timeZone ?? findTimeZone(coordinates);
  if (!isUsTimeZone(timeZone, context.now)) throw createFieldError('timeZone', 'Choose a US time zone.');
  return {
    ...input.address,
    ...coordinates,
    timeZone,
    name: input.name,
    software: input.software,
    parkingNotes: maskContacts(input.parkingNotes),
    dressNotes: maskContacts(input.dressNotes),
  };
}
