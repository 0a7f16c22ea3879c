import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';

import { turnBy } from '../../geometry/quad';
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

function areaOfValue(field: FormField, value: string): number[] {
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
  return ((await page.getAnnotations()) as FormField[]).flatMap((field) => {
    if (!['Tx', 'Ch'].includes(field.fieldType ?? '') || field.hidden || field.password) return [];
    const value = [field.fieldValue].flat().join('\n').trim();
    const [x0, y0, x1, y1] = viewport.convertToViewportRectangle(
      areaOfValue(field, value),
    ) as number[];
    const box = boxAround(
      [
        { x: x0, y: y0 },
        { x: x1, y: y1 },
      ],
      viewport,
    );
    const turn = turnBy(0, field.rotation - viewport.rotation);
    return value && box.w * box.h > 0
      ? [{ text: value.replace(/\s+/g, ' '), box, turn, after: '\n' }]
      : [];
  });
}
