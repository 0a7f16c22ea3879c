import { createRequire } from 'node:module';

import { boundingBox, boxCorners, FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import { toGrey } from '@flatleaf/engine/image/raster';
import type { Box } from '@flatleaf/engine/model/plane';
import type { Sheet } from '@flatleaf/engine/model/sheet';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

const { resolve } = createRequire(import.meta.url);
GlobalFonts.registerFromPath(
  resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  'Inter',
);

export const LETTER = `Thank you for your letter of 4 March.
We have checked the figures again, and
I agree that the deposit is due in full.

The keys will be ready on Friday. Please
bring this notice, signed, to the office.`;

export const COLUMNS = [
  `The ferry leaves the island
at dawn, when the harbour is
still quiet and the gulls are
asleep on the wooden posts.`,
  `By noon the market has sold
its fish, and the narrow lanes
fill with visitors who climb
slowly towards the old tower.`,
];

/** A page to print on, lying at `turn` degrees clockwise. It notes where each word lands. */
export function blankPage({
  width = 1000,
  height = 800,
  turn = 0,
  paper = 'white',
  ink = 'black',
} = {}) {
  const canvas = createCanvas(width, height);
  const surface = canvas.getContext('2d');
  surface.fillStyle = paper;
  surface.fillRect(0, 0, width, height);
  surface.translate(width / 2, height / 2);
  surface.rotate((turn * Math.PI) / 180);
  const { a, b, c, d, e, f } = surface.getTransform();
  const onPage = (box: Box): Box =>
    boundingBox(
      boxCorners(box).map(({ x, y }) => ({
        x: (a * x + c * y + e) / width,
        y: (b * x + d * y + f) / height,
      })),
    );

  return {
    surface,
    boxes: [] as Box[],
    /** `left` and `top` count from the middle of the page. */
    print(text: string, left = -250, top = -150, { size = 24, font = 'Inter', colour = ink } = {}) {
      surface.font = `${size}px "${font}"`;
      surface.fillStyle = colour;
      text.split('\n').forEach((line, row) => {
        const baseline = top + 1.4 * size * row;
        surface.fillText(line, left, baseline);
        for (const { 0: word, index } of line.matchAll(/\S+/g)) {
          const w = surface.measureText(word).width;
          const x = left + surface.measureText(line.slice(0, index + word.length)).width - w;
          this.boxes.push(onPage({ x, y: baseline - 0.8 * size, w, h: size }));
        }
      });
      return this;
    },
    grey: () => toGrey(surface.getImageData(0, 0, width, height) as ImageData),
    sheet(): Sheet {
      const front = { image: new Uint8Array(canvas.encodeSync('jpeg', 90)), corners: FULL_FRAME };
      return { front, back: null, physicalSize: null, look: 'bw', rotation: 0, marks: [] };
    },
  };
}
