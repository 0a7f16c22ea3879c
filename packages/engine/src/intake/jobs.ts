import type { Job } from '../worker/job';
import { importImage } from './import-image';

export const intakeJobs = { importImage } satisfies Record<string, Job>;
