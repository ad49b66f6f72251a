import { ACCOUNT_CASES } from './account-cases';
import { SHIFT_CASES } from './shift-cases';
import { STAFF_CASES } from './staff-cases';

export const ALL_CASES = [...ACCOUNT_CASES, ...SHIFT_CASES, ...STAFF_CASES];
