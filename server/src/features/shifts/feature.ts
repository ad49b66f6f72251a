import type { Feature } from '../../core/feature';
import { deleteShifts } from './delete-shifts';
import { editShift, editShiftNotes } from './edit-shift';
import { expireShifts } from './expire-shifts';
import { getOfficeShift } from './get-office-shift';
import { getRateRange } from './get-rate-range';
import { listLastPostings } from './list-last-postings';
import { countOfficeShifts, listOfficeShifts, listSeriesShifts } from './list-office-shifts';
import { postShifts } from './post-shifts';

export const shiftsFeature: Feature = {
  routes: [
    postShifts,
    editShift,
    editShiftNotes,
    deleteShifts,
    listOfficeShifts,
    countOfficeShifts,
    listSeriesShifts,
    getOfficeShift,
    listLastPostings,
    getRateRange,
  ],
  sweeps: [expireShifts],
};
