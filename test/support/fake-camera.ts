import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Quad, Size } from '@flatleaf/engine/model/plane';

import { drawPhoto, type PhotoOptions } from '../../dev/scenes/photo';
import { nodeSurface } from './photos';

export interface FakeCamera {
  /** Start Chromium with these. */
  args: string[];
  /** Puts a scene before the lens until the next one, and returns where its page lies. */
  show: (scene: PhotoOptions) => Quad;
  remove: () => void;
}

/** A video of one frame, in 4:2:0 by BT.601. */
function y4mOf({ data, width, height }: ImageData): Buffer {
  const area = width * height;
  const planes = Buffer.alloc(area * 1.5);
  for (let i = 0; i < area; i++) {
    const [r, g, b] = [data[4 * i], data[4 * i + 1], data[4 * i + 2]];
    const half = area + (Math.floor(i / width) >> 1) * (width / 2) + ((i % width) >> 1);
    planes[i] = 16 + 0.257 * r + 0.504 * g + 0.098 * b;
    planes[half] = 128 - 0.148 * r - 0.291 * g + 0.439 * b;
    planes[half + area / 4] = 128 + 0.439 * r - 0.368 * g - 0.071 * b;
  }
  const header = `YUV4MPEG2 W${width} H${height} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), planes]);
}

/**
 * Feeds Chromium's fake video device, which reads its file again for every frame. Rewriting the file
 * changes the scene on cue, so a slow machine cannot miss a page as it would in a timed video.
 */
export function createFakeCamera(size: Size): FakeCamera {
  const folder = mkdtempSync(join(tmpdir(), 'flatleaf-camera-'));
  const file = join(folder, 'desk.y4m');
  function show(scene: PhotoOptions): Quad {
    const { surface, corners } = drawPhoto(nodeSurface, { ...size, ...scene });
    writeFileSync(file, y4mOf(surface.getImageData(0, 0, size.width, size.height)), { flag: 'r+' });
    return corners;
  }
  writeFileSync(file, '');
  show({ page: null });
  return {
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    show,
    remove: () => rmSync(folder, { recursive: true }),
  };
}
