export { maskContacts } from './messaging/mask-contacts';
export { dateInput, rateInput, timeInput } from './typed-input';
