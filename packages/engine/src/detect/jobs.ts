import type { Job } from '../worker/job';

export const detectJobs = {} satisfies Record<string, Job>;
