import { project, squareToQuad } from '@flatleaf/engine/geometry/homography';
import { boxCorners, scaleQuad } from '@flatleaf/engine/geometry/quad';
import type { Box } from '@flatleaf/engine/model/plane';

import { castShadow } from './desk';
import { poseCorners } from './pose';
import { shuffled, type Random, type Surface } from './surface';

/** Something on a wall: a frame around a grid of panes. */
interface Fitting {
  frame: string;
  pane: string;
  columns: number;
  rows: number;
}

const FITTINGS: Record<string, Fitting> = {
  window: { frame: '#d9d7d0', pane: '#eef5fc', columns: 2, rows: 2 },
  door: { frame: '#e2ded4', pane: '#d5d0c4', columns: 1, rows: 2 },
  darkScreen: { frame: '#16171a', pane: '#272a31', columns: 1, rows: 1 },
  litScreen: { frame: '#16171a', pane: '#7fa6d6', columns: 1, rows: 1 },
  drawers: { frame: '#5a3d26', pane: '#9a7147', columns: 1, rows: 3 },
  shelves: { frame: '#e6e3dc', pane: '#5d564c', columns: 2, rows: 3 },
  mirror: { frame: '#6b4830', pane: '#b4bab8', columns: 1, rows: 1 },
};
const WALLS = ['#cfc9bc', '#b5bcc0', '#8d9787', '#dcdad5'];
const FLOOR = '#7a5a3c';

/** A wall seen at a slant, full of rectangles that are not pages. */
export function drawRoom(surface: Surface, random: Random): void {
  const { canvas } = surface;
  const pose = { fill: random(0.9, 1.3), turn: random(-8, 8), tilt: random(-25, 25) };
  const toPicture = squareToQuad(scaleQuad(poseCorners(canvas, canvas, pose), canvas));

  function panel(colour: string, box: Box): void {
    surface.fillStyle = colour;
    surface.beginPath();
    for (const corner of boxCorners(box)) {
      const { x, y } = project(toPicture, corner);
      surface.lineTo(x, y);
    }
    surface.fill();
  }

  function hang({ frame, pane, columns, rows }: Fitting, box: Box): void {
    const rim = random(0.008, 0.03);
    const [across, down] = [(box.w - rim) / columns, (box.h - rim) / rows];
    castShadow(surface, 5);
    panel(frame, box);
    castShadow(surface, 0);
    for (let i = 0; i < columns * rows; i++) {
      const x = box.x + rim + (i % columns) * across;
      const y = box.y + rim + Math.floor(i / columns) * down;
      panel(pane, { x, y, w: across - rim, h: down - rim });
    }
  }

  surface.fillStyle = shuffled(WALLS, random)[0];
  surface.fillRect(0, 0, canvas.width, canvas.height);
  panel(FLOOR, { x: -1, y: random(0.8, 1), w: 3, h: 0.6 });
  let x = random(-0.3, 0.2);
  for (const fitting of shuffled(Object.values(FITTINGS), random).slice(0, 3)) {
    const box = { x, y: random(0.1, 0.35), w: random(0.3, 0.55), h: random(0.3, 0.55) };
    hang(fitting, box);
    x += box.w + random(0.04, 0.15);
  }
}
