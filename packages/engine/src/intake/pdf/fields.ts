import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';

import { turnBy } from '../../geometry/quad';
import type { Surface } from '../../image/codec';
import type { Word } from '../../model/words';
import { boxAround } from './runs';

interface FormField {
  fieldType?: string;
  fieldValue?: string | string[] | null;
  rect: [left: number, bottom: number, right: number, top: number];
  defaultAppearanceData?: { fontSize: number };
  /** 0 is left, 1 centred and 2 right. */
  textAlignment?: number | null;
  rotation: number;
  multiLine?: boolean;
  comb?: boolean;
  hidden?: boolean;
  password?: boolean;
}

// Fractions of the font size, wider than real text so that a value's box is sure to hold it.
const ADVANCE = 0.8;
const LINE_HEIGHT = 1.5;

type FilledField = FormField & { value: string };

async function filledFields(page: PDFPageProxy): Promise<FilledField[]> {
  return ((await page.getAnnotations()) as FormField[]).flatMap((field) => {
    if (!['Tx', 'Ch'].includes(field.fieldType ?? '') || field.hidden || field.password) return [];
    const value = [field.fieldValue].flat().join('\n').trim();
    return value ? { ...field, value } : [];
  });
}

function areaOfValue({ value, ...field }: FilledField): number[] {
  if (field.comb || field.rotation) return field.rect;
  const [left, bottom, right, top] = field.rect;
  const fontSize = field.defaultAppearanceData?.fontSize || top - bottom;
  const length = value.length * ADVANCE * fontSize;
  const width = Math.min(length, right - left);
  const x = left + ((right - left - width) * (field.textAlignment ?? 0)) / 2;
  const height =
    (Math.floor(length / width) + value.split(/[\r\n]/).length) * LINE_HEIGHT * fontSize;
  return [x, field.multiLine ? Math.max(bottom, top - height) : bottom, x + width, top];
}

/**
 * What has been typed or chosen in a page's form. pdf.js does not say where in its field each word
 * lies, so a value counts as one word, and a redaction over any of it removes it all.
 */
export async function readFieldValues(page: PDFPageProxy, viewport: PageViewport): Promise<Word[]> {
  return (await filledFields(page)).flatMap((field) => {
    const [x0, y0, x1, y1] = viewport.convertToViewportRectangle(areaOfValue(field)) as number[];
    const box = boxAround(
      [
        { x: x0, y: y0 },
        { x: x1, y: y1 },
      ],
      viewport,
    );
    const turn = turnBy(0, field.rotation - viewport.rotation);
    return box.w * box.h > 0
      ? [{ text: field.value.replace(/\s+/g, ' '), box, turn, after: '\n' }]
      : [];
  });
}

/** pdf.js lays out nothing in a field for several lines that has room for less than half of one. */
function isCramped({ multiLine, rotation, rect, defaultAppearanceData }: FormField): boolean {
  const [padding, lineHeight] = [2, 1.35 * (defaultAppearanceData?.fontSize ?? 0)];
  return multiLine === true && !rotation && rect[3] - rect[1] - padding < lineHeight / 2;
}

/** Writes those values on one line. `transform` leads from the PDF's points to the surface. */
export async function drawCrampedValues(
  page: PDFPageProxy,
  surface: Surface,
  transform: DOMMatrix,
): Promise<void> {
  for (const { value, rect } of (await filledFields(page)).filter(isCramped)) {
    const [left, bottom, right, top] = rect;
    const [width, height] = [right - left, top - bottom];
    surface.setTransform(transform.translate(left, top).flipY());
    // Covers the file's own drawing of the value, where it has one.
    surface.fillStyle = 'white';
    surface.fillRect(0, 0, width, height);
    Object.assign(surface, {
      fillStyle: 'black',
      font: `${height}px sans-serif`,
      textBaseline: 'middle',
    });
    surface.fillText(value, 0, height / 2, width);
  }
}
