const MASK = '••••••••••';
const PHONE_NUMBER = /(?:\+?1[\s.-]?)?\(?\d{3}\)?[\s.-]?\d{3}[\s.-]?\d{4}/g;
const EMAIL_ADDRESS = /[\w.'+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,8}/g;

/** Replaces phone numbers and email addresses in `text`. */
export function maskContacts(text: string): string {
  return text.replace(EMAIL_ADDRESS, MASK).replace(PHONE_NUMBER, MASK);
}
