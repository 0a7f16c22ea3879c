import { distance, scaleQuad } from '@flatleaf/engine/geometry/quad';
import type { Quad, Size } from '@flatleaf/engine/model/plane';

import { castShadow, drawClutter, drawDesk, drawHand, type DESKS } from './desk';
import { LAYOUTS } from './layouts';
import { drawPage, type DrawnPage, type PageOptions } from './page';
import { layPaper, type Wear } from './paper';
import { poseCorners, type Pose } from './pose';
import { drawRoom } from './room';
import { seededRandom, type NewSurface, type Random, type Surface } from './surface';

/** Strengths run from 0, the default, to 1. */
export interface PhotoOptions extends Partial<Size>, Wear {
  /** `null` leaves the desk empty. */
  page?: PageOptions | null;
  /** Where the page lies, in fractions of the picture. By default `pose` decides. */
  corners?: Quad;
  pose?: Pose;
  desk?: keyof typeof DESKS;
  /** A wall with windows, screens and furniture, in place of the desk. */
  room?: boolean;
  /** Chooses the desk's grain, and where things and shadows fall. */
  seed?: number;
  clutter?: boolean;
  hand?: boolean;
  /** A shadow across part of the picture, as the phone casts one. */
  shadow?: number;
  dimness?: number;
  /** The lens's blur, in thousandths of the long edge: 1 is soft and 4 is unreadable. */
  blur?: number;
  noise?: number;
  /** Chooses the noise. Give each frame of a video its own. */
  noiseSeed?: number;
}

export interface DrawnPhoto extends DrawnPage {
  /** The page's true corners, in fractions of the picture. */
  corners: Quad;
}

function light(surface: Surface, { shadow = 0, dimness = 0 }: PhotoOptions, random: Random): void {
  const { width, height } = surface.canvas;
  const darken = (gradient: CanvasGradient, from: number, to: number): void => {
    gradient.addColorStop(0, `rgba(14, 9, 2, ${from})`);
    gradient.addColorStop(1, `rgba(14, 9, 2, ${to})`);
    surface.fillStyle = gradient;
    surface.fillRect(0, 0, width, height);
  };
  const lamp = surface.createLinearGradient(0, 0, width, height);
  darken(lamp, 0.03 + dimness * 0.92, 0.14 + dimness * 0.82);
  const [x, y] = [random(0.4, 0.6) * width, random(0.5, 0.7) * height];
  const rim = surface.createLinearGradient(x, y, x + random(-0.05, 0.05) * width, y + height / 16);
  if (shadow > 0) darken(rim, 0, shadow * 0.6);
}

function addNoise(surface: Surface, strength: number, random: Random): void {
  const image = surface.getImageData(0, 0, surface.canvas.width, surface.canvas.height);
  const { data } = image;
  for (let i = 0; i < data.length; i += 4) {
    const grain = (random() - random()) * strength * 40;
    for (let channel = 0; channel < 3; channel++) data[i + channel] += grain;
  }
  surface.putImageData(image, 0, 0);
}

/** A page on a desk, as a phone would photograph it. */
export function drawPhoto(newSurface: NewSurface, options: PhotoOptions = {}): DrawnPhoto {
  const { width = 1200, height = 1600, page = {}, seed = 1, blur = 0, noise = 0 } = options;
  const size = { width, height };
  const corners =
    options.corners ?? poseCorners(LAYOUTS[page?.kind ?? 'letter'], size, options.pose);
  const placed = scaleQuad(corners, size);
  let surface = newSurface(size);
  let text = '';

  if (options.room) drawRoom(surface, seededRandom(seed));
  else drawDesk(surface, options.desk ?? 'walnut', seededRandom(seed));
  if (options.clutter) drawClutter(surface, seededRandom(seed));
  if (page) {
    const longEdge = Math.max(distance(placed[0], placed[3]), distance(placed[1], placed[2]));
    const flat = drawPage(newSurface, Math.round(longEdge), page);
    const layer = newSurface(size);
    layPaper(layer, flat.surface, placed, options, seededRandom(seed));
    castShadow(surface, 2);
    surface.drawImage(layer.canvas, 0, 0);
    castShadow(surface, 0);
    text = flat.text;
  }
  if (options.hand) drawHand(surface, placed[1], placed[2], seededRandom(seed));
  light(surface, options, seededRandom(seed));
  if (blur > 0) {
    const { canvas } = surface;
    surface = newSurface(size);
    // The sharp copy beneath keeps the rim opaque.
    surface.drawImage(canvas, 0, 0);
    surface.filter = `blur(${(blur * Math.max(width, height)) / 1000}px)`;
    surface.drawImage(canvas, 0, 0);
  }
  if (noise > 0) addNoise(surface, noise, seededRandom(options.noiseSeed ?? seed));
  return { surface, corners, text };
}
