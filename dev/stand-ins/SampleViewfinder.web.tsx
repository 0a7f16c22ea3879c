import { clamp } from '@flatleaf/engine/geometry/quad';
import type { Size } from '@flatleaf/engine/model/plane';
import { frameOf, photoOf } from '@flatleaf/mobile/lib/platform/camera/frame.web';
import type { FrameSource, ViewfinderProps } from '@flatleaf/mobile/lib/platform/camera/types';
import { useEffect, useRef, type ReactNode } from 'react';

import { drawPhoto, type PhotoOptions } from '../scenes/photo';
import type { NewSurface, Surface } from '../scenes/surface';

const VIEW = { width: 600, height: 800 };
const PHOTO = { width: 1800, height: 2400 };

const PILE: PhotoOptions[] = [
  { page: { kind: 'letter' } },
  { page: { kind: 'invoice' }, pose: { turn: 4, tilt: 9 } },
  { page: { kind: 'letter' }, pose: { turn: -6, tilt: 15, fill: 0.72 } },
  { page: { kind: 'receipt' }, pose: { turn: 3, tilt: 6, fill: 0.86 } },
];

/** A page that has been shot lies there long enough to retake it or to tap Done. */
const LINGER_MS = 2000;
const FADE_MS = 350;
/** A longer gap between frames means that nobody was looking, and the scene waits. */
const LONGEST_STEP_MS = 750;

const newSurface: NewSurface = ({ width, height }) =>
  new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true }) as Surface;

function sceneOf(number: number | null, size: Size): CanvasImageSource {
  const { page, pose } = PILE[((number ?? 1) - 1) % PILE.length];
  const options = { ...size, pose, page: number === null ? null : { ...page, number } };
  return drawPhoto(newSurface, options).surface.canvas;
}

/** The small drift of a phone held in the hand. */
function sway(surface: Surface, seconds: number): void {
  surface.resetTransform();
  surface.translate(
    VIEW.width / 2 + 4 * Math.sin(seconds * 1.1),
    VIEW.height / 2 + 3 * Math.sin(seconds * 1.7),
  );
  surface.rotate(0.004 * Math.sin(seconds * 0.8));
  surface.scale(1.025, 1.025);
  surface.translate(-VIEW.width / 2, -VIEW.height / 2);
}

function filmDesk(surface: Surface): FrameSource {
  const desk = sceneOf(null, VIEW);
  let lying = { number: 1, scene: sceneOf(1, VIEW), from: -FADE_MS, until: Infinity };
  let [clock, lastAt] = [0, performance.now()];

  function advance(): void {
    const step = performance.now() - lastAt;
    lastAt += step;
    clock += Math.min(step, LONGEST_STEP_MS);
    if (clock >= lying.until) {
      const number = lying.number + 1;
      lying = { number, scene: sceneOf(number, VIEW), from: clock, until: Infinity };
    }
    const presence = clamp(Math.min(clock - lying.from, lying.until - clock) / FADE_MS, 0, 1);
    sway(surface, clock / 1000);
    if (presence < 1) surface.drawImage(desk, 0, 0);
    surface.globalAlpha = presence;
    surface.drawImage(lying.scene, 0, 0);
    surface.globalAlpha = 1;
  }

  return {
    shape: VIEW,
    hasTorch: true,
    next() {
      advance();
      return Promise.resolve({
        ...frameOf(surface.canvas, VIEW),
        photo() {
          lying.until = clock + LONGEST_STEP_MS + LINGER_MS;
          return photoOf(sceneOf(lying.number, PHOTO), PHOTO);
        },
      });
    },
  };
}

/** Generated pages on a desk. After each shot, the next page of the pile is laid down. */
export function SampleViewfinder({ torch, onReady }: ViewfinderProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const surface = canvas.current?.getContext('2d');
    if (surface) onReady(filmDesk(surface));
  }, [onReady]);
  const filter = torch ? 'brightness(1.15)' : 'none';
  return <canvas ref={canvas} {...VIEW} style={{ width: '100%', height: '100%', filter }} />;
}
