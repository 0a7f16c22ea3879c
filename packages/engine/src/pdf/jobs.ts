import { layOutPage } from '../geometry/paper';
import { encodeSurface } from '../image/codec';
import type { Bytes } from '../model/bytes';
import type { PdfPageSource, PdfStyle } from '../model/pdf';
import { QUALITIES } from '../model/sheet';
import { renderSheet, type RenderedPage } from '../page/render';
import { importPart, type Job, type JobTools } from '../worker/job';
import { encodeG4 } from './g4';
import type * as Writer from './writer';

function loadWriter(tools: JobTools): Promise<typeof Writer> {
  return importPart('pdf-writer', tools);
}

async function compress(page: RenderedPage, jpegQuality: number): Promise<Writer.Picture> {
  return 'bits' in page
    ? { codec: 'g4', bytes: encodeG4(page), width: page.width, height: page.height }
    : { codec: 'jpeg', ...(await encodeSurface(page, 'jpg', jpegQuality)) };
}

async function beginPdf(
  { password }: { password: string | null },
  tools: JobTools,
): ReturnType<typeof Writer.begin> {
  return (await loadWriter(tools)).begin(password);
}

async function makePdfPage(
  input: PdfPageSource & { plan: Writer.PdfPlan; style: PdfStyle; index: number },
  tools: JobTools,
): Promise<Bytes[]> {
  const { plan, style, index, sheet, words } = input;
  const { longEdge, jpegQuality } = QUALITIES[style.quality];
  const [writer, page] = await Promise.all([
    loadWriter(tools),
    renderSheet(sheet, { longEdge, footer: style.footer, fax: style.layout === 'fax' }),
  ]);
  const picture = await compress(page, jpegQuality);
  const layout = layOutPage(page.shape, sheet, style);
  return writer.page(plan, { index, picture, layout, words, rotation: sheet.rotation });
}

async function endPdf(
  { plan, summary }: { plan: Writer.PdfPlan; summary: Writer.PdfSummary },
  tools: JobTools,
): Promise<Bytes> {
  return (await loadWriter(tools)).end(plan, summary);
}

/** Steps of client/pdf.ts. None keeps state, so a worker's death repeats one page at most. */
export const pdfJobs = { beginPdf, makePdfPage, endPdf } satisfies Record<string, Job>;
