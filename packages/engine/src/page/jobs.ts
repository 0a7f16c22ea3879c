import type { Job } from '../worker/job';

export const pageJobs = {} satisfies Record<string, Job>;
