import type { Feature } from '../../core/feature';
import { markStaleApplications } from './close-applications';
import { declineApplicant } from './decline-applicant';
import { listApplicants, listSeriesApplicants } from './list-applicants';
import { withdrawApplication, withdrawApplications } from './withdraw-application';

export const applicationsFeature: Feature = {
  routes: [withdrawApplication, withdrawApplications, declineApplicant, listApplicants, listSeriesApplicants],
  sweeps: [markStaleApplications],
};
