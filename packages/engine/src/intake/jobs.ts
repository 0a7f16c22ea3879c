import type { Job } from '../worker/job';
import { importImage } from './import-image';
import { readPdf } from './read-pdf';

export const intakeJobs = { importImage, readPdf } satisfies Record<string, Job>;
