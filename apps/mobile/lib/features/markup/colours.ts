import { BLACK_INK } from '@flatleaf/engine/geometry/marks';

// These are stored in documents and lie on paper, so no theme changes them.

export const INKS = { black: BLACK_INK, blue: '#1A3FBF' } as const;

export const MARKERS = { yellow: '#FFEB3B', green: '#8CF59B', pink: '#FFA3D1' } as const;
