import type { Job } from '../worker/job';

export const archiveJobs = {} satisfies Record<string, Job>;
