import { writePdf, type PdfOrder } from '@flatleaf/engine/client/pdf';
import type { Engine } from '@flatleaf/engine/client/types';
import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import { PAPERS } from '@flatleaf/engine/model/pdf';
import type { Sheet } from '@flatleaf/engine/model/sheet';

import { strings } from '../../i18n';
import { displayNumber } from './number';
import type { FaxJob } from './types';

const { report, sheets } = strings.fax;

/** A delivered fax's confirmation, as a searchable one-page PDF. */
export async function writeConfirmation(
  engine: Engine,
  job: FaxJob,
  { title, paper, write }: Pick<PdfOrder, 'paper' | 'write'> & { title: string | undefined },
): Promise<void> {
  const rows = [
    { label: report.to, value: displayNumber(job.toNumber) },
    { label: report.document, value: title ?? '' },
    { label: report.pages, value: sheets(job.pages, job.cover) },
    { label: report.submitted, value: report.time(job.createdAt) },
    { label: report.confirmed, value: report.time(job.updatedAt) },
    { label: report.reference, value: job.serverJobId ?? '' },
  ].filter(({ value }) => value);
  const { heading, summary, footnote } = report;
  const content = { paper, issuer: strings.common.appName, heading, summary, rows, footnote };
  const { image, words } = await engine.run('drawFaxReport', content);
  const sheet: Sheet = {
    front: { image: image.bytes, corners: FULL_FRAME },
    back: null,
    physicalSize: PAPERS[paper],
    look: 'untouched',
    rotation: 0,
    marks: [],
  };
  await writePdf(engine, {
    title: heading,
    quality: 'hd',
    paper,
    layout: 'fitted',
    footer: null,
    password: null,
    pageCount: 1,
    loadPage: () => ({ sheet, words }),
    write,
  });
}
