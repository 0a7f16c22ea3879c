import { blankSurface, encodeSurface, type Surface } from '../image/codec';
import { withLongEdge } from '../image/raster';
import type { EncodedImage } from '../model/bytes';
import { PAPERS, type Paper } from '../model/pdf';
import { QUALITIES } from '../model/sheet';
import type { Word } from '../model/words';

interface Report {
  paper: Paper;
  issuer: string;
  heading: string;
  summary: string;
  rows: { label: string; value: string }[];
  footnote: string;
}

// Lengths are pixels of an HD page, about four to the point.
const MARGIN = 280;
const STYLES = {
  issuer: { size: 52, weight: 700, colour: '#1D4ED8' },
  heading: { size: 112, weight: 700, colour: '#0F172A' },
  summary: { size: 56, weight: 700, colour: '#047857' },
  value: { size: 54, weight: 400, colour: '#0F172A' },
  small: { size: 40, weight: 400, colour: '#475569' },
};
const RULE = { thickness: 3, gap: 44, colour: '#CBD5E1' };

function wrap(surface: Surface, text: string, width: number): string[] {
  const lines = [''];
  for (const { segment } of new Intl.Segmenter(undefined, { granularity: 'word' }).segment(text)) {
    const longer = lines[lines.length - 1] + segment;
    if (surface.measureText(longer.trimEnd()).width > width) lines.push(segment);
    else lines[lines.length - 1] = longer;
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}

/** Sets a one-page report in the system's fonts, which cover any script that a title is in. */
export async function drawFaxReport(
  report: Report,
): Promise<{ image: EncodedImage; words: Word[] }> {
  const page = withLongEdge(PAPERS[report.paper], QUALITIES.hd.longEdge);
  const column = page.width - 2 * MARGIN;
  const surface = blankSurface(page);
  const words: Word[] = [];
  let top = MARGIN;

  function write(text: string, { size, weight, colour }: typeof STYLES.value): void {
    surface.font = `${weight} ${size}px Helvetica, Arial, sans-serif`;
    surface.fillStyle = colour;
    for (const line of wrap(surface, text, column)) {
      surface.fillText(line, MARGIN, top + size, column);
      const w = Math.min(surface.measureText(line).width, column) / page.width;
      const box = {
        x: MARGIN / page.width,
        y: top / page.height,
        w,
        h: (1.25 * size) / page.height,
      };
      words.push({ text: line, box, turn: 0, after: '\n' });
      top += 1.45 * size;
    }
  }

  function rule(): void {
    surface.fillStyle = RULE.colour;
    surface.fillRect(MARGIN, top + RULE.gap, column, RULE.thickness);
    top += 2 * RULE.gap;
  }

  write(report.issuer, STYLES.issuer);
  write(report.heading, STYLES.heading);
  write(report.summary, STYLES.summary);
  top += RULE.gap;
  for (const { label, value } of report.rows) {
    rule();
    write(label, STYLES.small);
    write(value, STYLES.value);
  }
  rule();
  write(report.footnote, STYLES.small);
  return { image: await encodeSurface(surface, 'png'), words };
}
