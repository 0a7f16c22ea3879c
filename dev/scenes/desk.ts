import type { Point, Size } from '@flatleaf/engine/model/plane';

import type { Random, Surface } from './surface';

/** Each desk's colour, and the colour and strength of its grain. */
export const DESKS = {
  walnut: { colour: '#6b4830', grain: '#2c190d', strength: 0.2 },
  oak: { colour: '#c09a68', grain: '#7c5429', strength: 0.18 },
  slate: { colour: '#343b44', grain: '#12161b', strength: 0.1 },
  white: { colour: '#e9e9ea', grain: '#b9bbc0', strength: 0.04 },
};

/** Things on the desk are measured in thousandths of the picture's long edge. */
function unitOf({ width, height }: Size): number {
  return Math.max(width, height) / 1000;
}

export function drawDesk(surface: Surface, desk: keyof typeof DESKS, random: Random): void {
  const { width, height } = surface.canvas;
  const { colour, grain, strength } = DESKS[desk];
  const unit = unitOf(surface.canvas);
  surface.save();
  surface.fillStyle = colour;
  surface.fillRect(0, 0, width, height);
  surface.strokeStyle = grain;
  const slope = random(-0.08, 0.08) * width;
  for (let line = 0; line < 320; line++) {
    const y = random(-0.1, 1.1) * height;
    const wave = (Math.sin(y / unit / 90) * 22 + random(-5, 5)) * unit;
    const broad = line % 16 === 0;
    surface.globalAlpha = random(0.1, broad ? 0.35 : 1) * strength;
    surface.lineWidth = (broad ? random(10, 36) : random(0.4, 2)) * unit;
    surface.beginPath();
    surface.moveTo(-width * 0.05, y);
    surface.bezierCurveTo(width * 0.3, y + wave, width * 0.7, y - wave, width * 1.05, y + slope);
    surface.stroke();
  }
  surface.restore();
}

/** Makes what is drawn next cast the shadow of something `lift` units above the desk. */
export function castShadow(surface: Surface, lift: number): void {
  const reach = lift * unitOf(surface.canvas);
  surface.shadowColor = 'rgba(0, 0, 0, 0.35)';
  surface.shadowBlur = reach * 2;
  surface.shadowOffsetX = reach * 0.5;
  surface.shadowOffsetY = reach;
}

type Slab = [colour: string, x: number, y: number, width: number, height: number, radius: number];

function drawThing(surface: Surface, slabs: Slab[], at: Point, angle: number): void {
  const unit = unitOf(surface.canvas);
  surface.save();
  surface.translate(at.x, at.y);
  surface.rotate(angle);
  surface.scale(unit, unit);
  castShadow(surface, 6);
  for (const [colour, ...box] of slabs) {
    surface.fillStyle = colour;
    surface.beginPath();
    surface.roundRect(...box);
    surface.fill();
    castShadow(surface, 0);
  }
  surface.restore();
}

const NOTEBOOK: Slab[] = [
  ['#27524a', -110, -150, 220, 300, 10],
  ['#16302b', 76, -150, 9, 300, 0],
];
const PHONE: Slab[] = [
  ['#8d9299', -56, -116, 112, 232, 18],
  ['#101216', -53, -113, 106, 226, 16],
];
const CUP: Slab[] = [
  ['#ece8e0', -62, -62, 124, 124, 62],
  ['#ece8e0', 54, -11, 40, 22, 9],
  ['#3d2415', -51, -51, 102, 102, 51],
];
const PEN: Slab[] = [
  ['#1c2f5e', -120, -7, 240, 14, 7],
  ['#c9ccd2', 58, -2, 54, 4, 2],
];
const NOTE: Slab[] = [['#f3dc6b', -56, -56, 112, 112, 2]];
const HAND: Slab[] = [
  ['#d29c7c', -55, -25, 200, 50, 25],
  ['#d29c7c', 55, -30, 220, 160, 75],
  ['#e6bba6', -48, -16, 38, 32, 14],
  ['#3b4a63', 230, -30, 700, 165, 24],
];

/** Scatters things around the rim of the picture. */
export function drawClutter(surface: Surface, random: Random): void {
  const { width, height } = surface.canvas;
  const start = random(0, 2 * Math.PI);
  [NOTEBOOK, PEN, PHONE, NOTE, CUP].forEach((thing, i, all) => {
    const bearing = start + (2 * Math.PI * i) / all.length;
    const [across, down] = [Math.cos(bearing), Math.sin(bearing)];
    const reach = 0.46 / Math.max(Math.abs(across), Math.abs(down));
    const at = { x: width * (0.5 + across * reach), y: height * (0.5 + down * reach) };
    drawThing(surface, thing, at, random(0, Math.PI));
  });
}

/** A hand whose thumb holds down the page's side from `a` to `b`, which run clockwise. */
export function drawHand(surface: Surface, a: Point, b: Point, random: Random): void {
  const along = random(0.3, 0.8);
  const at = { x: a.x + (b.x - a.x) * along, y: a.y + (b.y - a.y) * along };
  drawThing(surface, HAND, at, Math.atan2(a.x - b.x, b.y - a.y) + random(0.1, 0.5));
}
