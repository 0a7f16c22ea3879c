import { archiveJobs } from '../archive/jobs';
import { detectJobs } from '../detect/jobs';
import { intakeJobs } from '../intake/jobs';
import { keyJobs } from '../keys/jobs';
import { markJobs } from '../marks/jobs';
import { pageJobs } from '../page/jobs';
import { pdfJobs } from '../pdf/jobs';
import { textJobs } from '../text/jobs';

export const jobs = {
  ...archiveJobs,
  ...detectJobs,
  ...intakeJobs,
  ...keyJobs,
  ...markJobs,
  ...pageJobs,
  ...pdfJobs,
  ...textJobs,
};
