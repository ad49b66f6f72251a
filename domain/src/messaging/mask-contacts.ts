import { replaceEmailAddresses } from './email-shapes';
import { replacePhoneNumbers } from './phone-shapes';

const MASK = '••••••••••';

/** Replaces whatever is shaped like a phone number or an email address, in time linear in the length of `text`. */
export function maskContacts(text: string): string {
  return replacePhoneNumbers(replaceEmailAddresses(text, MASK), MASK);
}
