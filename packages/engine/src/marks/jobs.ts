import type { Job } from '../worker/job';

export const markJobs = {} satisfies Record<string, Job>;
