import type { Bytes } from '../model/bytes';
import type { Size } from '../model/plane';
import { BLACK_RUNS, packCodes, WHITE_RUNS } from './run-codes';

const [PASS, HORIZONTAL, END_OF_LINE] = packCodes('0001 001 000000000001');
/** For a change from three pixels left of the one above it to three pixels right. */
const VERTICAL = packCodes('0000010 000010 010 1 011 000011 0000011');
const LONGEST_RUN = 2560;
/** A list of changes ends with the row's width this many times, so looking ahead needs no check. */
const SENTINELS = 3;

class CodeWriter {
  private bytes = new Uint8Array(1 << 16);
  private length = 0;
  private waiting = 0;
  private waitingBits = 0;

  reserve(count: number): void {
    if (this.length + count <= this.bytes.length) return;
    const larger = new Uint8Array(2 * (this.length + count));
    larger.set(this.bytes);
    this.bytes = larger;
  }

  put(code: number): void {
    const waiting = ((this.waiting & 0xff) << (code & 15)) | (code >> 4);
    let bits = this.waitingBits + (code & 15);
    while (bits >= 8) this.bytes[this.length++] = waiting >> (bits -= 8);
    this.waiting = waiting;
    this.waitingBits = bits;
  }

  putRun(codes: Int32Array, length: number): void {
    for (; length > LONGEST_RUN; length -= LONGEST_RUN) this.put(codes[codes.length - 1]);
    if (length >= 64) this.put(codes[63 + (length >> 6)]);
    this.put(codes[length & 63]);
  }

  finish(): Bytes {
    this.put(-this.waitingBits & 7);
    return this.bytes.slice(0, this.length);
  }
}

/** Lists where a row changes colour, 32 pixels at a time. Even entries are changes to black. */
function findChanges(row: DataView, width: number, changes: Int32Array): void {
  let count = 0;
  let previous = 1;
  for (let x = 0; x < width; x += 32) {
    const word = row.getInt32(x >> 3);
    let edges = word ^ ((word >>> 1) | (previous << 31));
    previous = word;
    while (edges !== 0) {
      const offset = Math.clz32(edges);
      changes[count++] = x + offset;
      edges &= 0x7fffffff >> offset;
    }
  }
  while (count > 0 && changes[count - 1] >= width) count--;
  for (let i = 0; i < SENTINELS; i++) changes[count + i] = width;
}

/** The names a0, a1, b1 and b2 are those of ITU-T T.6. */
function encodeRow(out: CodeWriter, row: Int32Array, above: Int32Array, width: number): void {
  let a0 = 0;
  let a = 0;
  let b = 0;
  do {
    const a1 = row[a];
    const b1 = above[b];
    const b2 = above[b + 1];
    if (b2 < a1) {
      out.put(PASS);
      a0 = b2;
    } else if (a1 - b1 >= -3 && a1 - b1 <= 3) {
      out.put(VERTICAL[a1 - b1 + 3]);
      a0 = a1;
      a++;
      b = b > 0 ? b - 1 : 1;
    } else {
      out.put(HORIZONTAL);
      out.putRun(a & 1 ? BLACK_RUNS : WHITE_RUNS, a1 - a0);
      a0 = row[a + 1];
      out.putRun(a & 1 ? WHITE_RUNS : BLACK_RUNS, a0 - a1);
      a += 2;
    }
    while (a0 < width && above[b] <= a0) b += 2;
  } while (a0 < width);
}

/**
 * Compresses a 1-bit picture as CCITT Group 4. Its rows are equally long, with the first pixel in
 * the highest bit and 1 for white; whatever pads them is ignored.
 */
export function encodeG4({ width, height, bits }: Size & { bits: Uint8Array }): Bytes {
  const stride = bits.length / height;
  const wholeWords = new Uint8Array(stride + 3);
  const pixels = new DataView(wholeWords.buffer);
  const out = new CodeWriter();
  let above = new Int32Array(width + 32 + SENTINELS).fill(width);
  let row = above.slice();
  for (let y = 0; y < height; y++) {
    wholeWords.set(bits.subarray(y * stride, (y + 1) * stride));
    findChanges(pixels, width, row);
    out.reserve(2 * width + 16);
    encodeRow(out, row, above, width);
    [above, row] = [row, above];
  }
  out.put(END_OF_LINE);
  out.put(END_OF_LINE);
  return out.finish();
}
