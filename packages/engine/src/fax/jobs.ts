import type { Job } from '../worker/job';
import { previewFax } from './preview';
import { drawFaxReport } from './report';

export const faxJobs = { previewFax, drawFaxReport } satisfies Record<string, Job>;
