import { FULL_FRAME, isConvex, polygonArea, scaleQuad } from '../geometry/quad';
import type { Quad } from '../model/plane';
import { findEdges } from './edges';
import { crossing, lineThrough, pointOn, type Line } from './line';
import type { Scene } from './scene';
import { joinStrokes, traceStrokes } from './strokes';
import { Support } from './support';

export interface Side {
  edge: number;
  step: number;
  overrun: number;
  ends: number;
  length: number;
  frame: boolean;
}
export interface Candidate {
  corners: Quad;
  sides: Side[];
  promise: number;
}

export const P = { lines: 40, keep: 60 };

export function proposeOutlines(scene: Scene): Candidate[] {
  const { width, height } = scene;
  const steps = findEdges(scene.bare, scene);
  const fine = findEdges([scene.grey], scene);
  const found = joinStrokes([...traceStrokes(steps, 1), ...traceStrokes(fine, 0.2)], P.lines);
  const frame = scaleQuad(FULL_FRAME, scene);
  const lines: Line[] = [
    ...found,
    ...frame.map((corner, i) => lineThrough(corner, frame[(i + 1) % 4])),
  ];
  const any = found.map((line) => new Support(line, [steps, fine]));
  const step = found.map((line) => new Support(line, [steps]));
  const n = lines.length;
  const at = lines.map((a) => lines.map((b) => crossing(a, b)));
  const points = lines.map((a, i) =>
    lines.map((b, j) => {
      const p = pointOn(a, at[i][j]);
      const ok =
        Math.abs(a.dx * b.dx + a.dy * b.dy) < 0.75 &&
        p.x > -0.2 * width &&
        p.x < 1.2 * width &&
        p.y > -0.2 * height &&
        p.y < 1.2 * height;
      return ok ? p : null;
    }),
  );
  const meets = points.map((row) => row.flatMap((p, j) => (p ? [j] : [])));
  const side = (i: number, a: number, b: number): Side => {
    const from = Math.min(at[i][a], at[i][b]),
      to = Math.max(at[i][a], at[i][b]);
    if (i >= found.length)
      return { edge: 0, step: 0, overrun: 0, ends: 0, length: to - from, frame: true };
    const s = any[i];
    return {
      edge: s.between(from, to),
      step: step[i].between(from, to),
      overrun: (s.between(from - 19, from - 3) + s.between(to + 3, to + 19)) / 2,
      ends: (s.between(from + 2, from + 14) + s.between(to - 14, to - 2)) / 2,
      length: to - from,
      frame: false,
    };
  };
  const worth = new Float32Array(n * n * n).fill(-9);
  for (let i = 0; i < n; i++)
    for (const a of meets[i])
      for (const b of meets[i]) {
        if (at[i][b] - at[i][a] < 24) continue;
        const s = side(i, a, b);
        if (s.frame || s.edge > 0.15)
          worth[(i * n + a) * n + b] = worth[(i * n + b) * n + a] = s.frame
            ? 0.25
            : (s.edge + s.step) / 2 - 0.35 * s.overrun;
      }
  let all: { corners: Quad; ids: number[]; promise: number }[] = [];
  let floor = 1;
  const trim = (): void => {
    all = all.sort((p, q) => q.promise - p.promise).slice(0, P.keep);
  };
  for (let a = 0; a < found.length; a++)
    for (const b of meets[a])
      if (b > a)
        for (const d of meets[a]) {
          const wa = worth[(a * n + b) * n + d];
          if (d <= b || wa < -1) continue;
          for (const c of meets[b]) {
            if (c <= a) continue;
            const wb = worth[(b * n + a) * n + c],
              wd = worth[(d * n + a) * n + c];
            if (wb < -1 || wd < -1) continue;
            const wc = worth[(c * n + b) * n + d];
            const sum = wa + wb + wc + wd;
            if (sum + 1.5 < floor) continue;
            const corners = [points[a][b], points[b][c], points[c][d], points[d][a]] as Quad;
            const area = polygonArea(corners) / (width * height);
            const promise = sum + 1.5 * Math.sqrt(Math.min(0.5, area));
            if (area < 0.04 || promise < floor) continue;
            let ids = [b, c, d, a];
            if (!isConvex(corners)) {
              corners.reverse();
              ids = [d, c, b, a];
              if (!isConvex(corners)) continue;
            }
            all.push({ corners, ids, promise });
            if (all.length > P.keep * 2) {
              trim();
              floor = all[P.keep - 1].promise;
            }
          }
        }
  trim();
  return all.map(({ corners, ids, promise }) => ({
    corners,
    promise,
    sides: ids.map((i, k) => side(i, ids[(k + 3) % 4], ids[(k + 1) % 4])),
  }));
}
