import type { Size } from '../model/plane';
import { OPAQUE } from './raster';

/** A picture's rows, to be asked for from the top down. A row lasts until the next is asked for. */
export type Rows = (y: number) => Int32Array;

/**
 * Splits `from` pixels among `to` wider ones. The shares of each add up to 256, and the next one's
 * start where its own end.
 */
function shareOut(from: number, to: number): Record<'sources' | 'shares' | 'ends', Int32Array> {
  const [sources, shares, ends] = [from + 2 * to, from + 2 * to, to].map(
    (length) => new Int32Array(length),
  );
  for (let i = 0, next = 0; i < to; i++) {
    for (let source = Math.floor((i * from) / to), given = 0; given < 256; source++, next++) {
      sources[next] = source;
      shares[next] = Math.min(256, Math.round((((source + 1) * to) / from - i) * 256)) - given;
      given += shares[next];
    }
    ends[i] = next;
  }
  return { sources, shares, ends };
}

/**
 * Averages by area, so that a thin line weighs the same wherever it falls. A canvas does not: there
 * one line can come out three times as dark as the next.
 */
export function shrinkRows(rows: Rows, from: Size, to: Size): Rows {
  if (from.width === to.width && from.height === to.height) return rows;
  const down = shareOut(from.height, to.height);
  const across = shareOut(from.width, to.width);
  const [redBlue, green, result] = [from, from, to].map(({ width }) => new Int32Array(width));
  return (y) => {
    redBlue.fill(0x800080);
    green.fill(0x8000);
    for (let tap = y > 0 ? down.ends[y - 1] : 0; tap < down.ends[y]; tap++) {
      addRow(rows(down.sources[tap]), down.shares[tap], redBlue, green);
    }
    narrowRow(redBlue, green, across, result);
    return result;
  };
}

function addRow(row: Int32Array, share: number, redBlue: Int32Array, green: Int32Array): void {
  for (let x = 0; x < row.length; x++) {
    const pixel = row[x];
    redBlue[x] += Math.imul(pixel & 0xff00ff, share);
    green[x] += Math.imul(pixel & 0xff00, share);
  }
}

function narrowRow(
  redBlue: Int32Array,
  green: Int32Array,
  { sources, shares, ends }: ReturnType<typeof shareOut>,
  result: Int32Array,
): void {
  for (let x = 0, tap = 0; x < result.length; x++) {
    let outer = 0x800080;
    let middle = 0x8000;
    for (const end = ends[x]; tap < end; tap++) {
      outer = (outer + Math.imul((redBlue[sources[tap]] >> 8) & 0xff00ff, shares[tap])) | 0;
      middle = (middle + Math.imul((green[sources[tap]] >> 8) & 0xff00, shares[tap])) | 0;
    }
    result[x] = OPAQUE | ((outer >> 8) & 0xff00ff) | ((middle >> 8) & 0xff00);
  }
}
