import type { Job } from '../worker/job';

export const textJobs = {} satisfies Record<string, Job>;
