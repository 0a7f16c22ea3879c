import type { Job } from '../worker/job';

export const intakeJobs = {} satisfies Record<string, Job>;
