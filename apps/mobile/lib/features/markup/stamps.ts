import type { Engine } from '@flatleaf/engine/client/types';
import { fitInside, FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import type { Lettering } from '@flatleaf/engine/model/marks';
import type { Point, Size } from '@flatleaf/engine/model/plane';

import { strings } from '../../i18n';
import { PlainError } from '../errors';
import { INKS } from './colours';
import { cornerOf, type Frame, resizeFrame } from './frame';
import type { Lie } from './lens';
import { fitToFrame, frameOf, type Movable, whollyOnPage } from './placing';
import type { Signature } from './signatures';

/** A mark that has no place yet. */
export interface Stamp {
  mark: Movable;
  /** In ems of a form's text. */
  size: Size;
  /** Whether it starts at the chosen spot, as writing does. Otherwise it is centred there. */
  runsOn: boolean;
}

export type TextMark = Extract<Movable, { kind: 'text' }>;

const TEXT_MAX = 120;
/** 12-point type, as a share of an A4 page's short edge. */
const EM = 12 / 595;
const UNPLACED = { id: '', pageId: '', x: 0, y: 0, width: 0, rotation: 0, colour: INKS.black };

export const TICK: Stamp = {
  mark: {
    ...UNPLACED,
    kind: 'tick',
    aspect: 0.8,
    path: 'M0 470L110 360L335 580L885 0L1000 108L338 800Z',
  },
  size: { width: 1.2, height: 0.96 },
  runsOn: false,
};

export const REDACTION: Stamp = {
  mark: { kind: 'redaction', id: '', pageId: '', corners: FULL_FRAME },
  size: { width: 14, height: 2 },
  runsOn: false,
};

export function signatureStamp({ id, strokesSvgPath: path, aspect, colour }: Signature): Stamp {
  return {
    mark: { ...UNPLACED, kind: 'signature', signatureId: id, path, aspect, colour },
    size: fitInside({ width: 1, height: aspect }, { width: 15, height: 6 }),
    runsOn: false,
  };
}

/** Why typed text cannot go on a page, or null when it can. */
export function textProblem(typed: string): string | null {
  const { length } = [...typed.normalize('NFC').trim()];
  if (length === 0) return strings.markup.sign.textEmpty;
  return length > TEXT_MAX ? strings.markup.sign.textTooLong(TEXT_MAX) : null;
}

async function letter(engine: Engine, typed: string): Promise<Lettering & { text: string }> {
  const text = typed.normalize('NFC').trim();
  const lettering = await engine.run('traceText', { text });
  if (!lettering) throw new PlainError(strings.markup.sign.textEmpty);
  return { ...lettering, text };
}

export async function textStamp(engine: Engine, typed: string): Promise<Stamp> {
  const { ems, ...lettering } = await letter(engine, typed);
  return {
    mark: { ...UNPLACED, kind: 'text', ...lettering },
    size: { width: ems, height: ems * lettering.aspect },
    runsOn: true,
  };
}

/** The frame that stands a stamp upright at a spot, shrunk if it is larger than the page. */
export function frameAt(
  spot: Point,
  { mark, size, runsOn }: Stamp,
  { shown, rotation }: Lie,
): Frame {
  const em = EM * Math.min(shown.width, shown.height);
  const fitted = fitInside(size, {
    width: Math.min(size.width * em, shown.width),
    height: shown.height,
  });
  const frame = { ...frameOf(mark, shown), ...spot, ...fitted, rotation: -rotation };
  return runsOn ? { ...frame, ...cornerOf(frame, 1, 0) } : frame;
}

/** Other words in the same place, with letters of the same size while the page has room for them. */
export async function reword(
  engine: Engine,
  mark: TextMark,
  typed: string,
  { size, shown }: Lie,
): Promise<Movable> {
  const [old, { ems, ...lettering }] = await Promise.all([
    letter(engine, mark.text),
    letter(engine, typed),
  ]);
  const frame = frameOf(mark, size);
  const width = Math.min((frame.width * ems) / old.ems, shown.width);
  const resized = resizeFrame(frame, { width, height: width * lettering.aspect });
  return fitToFrame({ ...mark, ...lettering }, whollyOnPage(resized, size), size);
}

/** As forms ask for it: in figures, in the order of the user's region. */
export function writtenDate(date: Date, locale: string): string {
  return date.toLocaleDateString(locale, { year: 'numeric', month: '2-digit', day: '2-digit' });
}
