import type { Job } from '../worker/job';

export const pdfJobs = {} satisfies Record<string, Job>;
