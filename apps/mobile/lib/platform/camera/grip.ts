import type { Rotation, Size } from '@flatleaf/engine/model/plane';

/** How the phone was last held, as far as gravity could tell. */
export interface Grip {
  rightSideDown: boolean;
  upsideDown: boolean;
}

export const UPRIGHT_GRIP: Grip = { rightSideDown: false, upsideDown: false };

/** Null when the phone lies too flat to tell, by the rule of Android's orientation listener. */
export function gripOf({ x, y, z }: { x: number; y: number; z: number }): Grip | null {
  'worklet';
  if (4 * (x * x + y * y) <= z * z) return null;
  return { rightSideDown: x > 0, upsideDown: y > Math.abs(x) };
}

/** A still follows the way the phone is held. This turns it back to what the viewfinder shows. */
export function turnToViewfinder(still: Size, viewfinder: Size, grip: Grip): Rotation {
  const sideways = still.width > still.height !== viewfinder.width > viewfinder.height;
  if (sideways) return grip.rightSideDown ? 270 : 90;
  return grip.upsideDown ? 180 : 0;
}
