import { archiveJobs } from '../archive/jobs';
import { detectJobs } from '../detect/jobs';
import { faxJobs } from '../fax/jobs';
import { intakeJobs } from '../intake/jobs';
import { keyJobs } from '../keys/jobs';
import { markJobs } from '../marks/jobs';
import { pageJobs } from '../page/jobs';
import { pdfJobs } from '../pdf/jobs';
import { textJobs } from '../text/jobs';

export const jobs = {
  ...archiveJobs,
  ...detectJobs,
  ...faxJobs,
  ...intakeJobs,
  ...keyJobs,
  ...markJobs,
  ...pageJobs,
  ...pdfJobs,
  ...textJobs,
};
