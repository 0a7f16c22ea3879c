import type { Failure } from './failure';

// A worker runs one job at a time, so only its questions to the app need numbers.

/** The callback through which every job asks for a part of the engine that loads on first use. */
export const LOAD_PART = 'loadPart';

export type ToWorker =
  | { type: 'start'; name: string; input: Record<string, unknown>; callbacks: string[] }
  | { type: 'answer'; question: number; value: unknown }
  | { type: 'refusal'; question: number; failure: Failure };

export type FromWorker =
  | { type: 'question'; question: number; callback: string; argument: unknown }
  | { type: 'progress'; fraction: number }
  | { type: 'done'; output: unknown }
  | { type: 'failed'; failure: Failure };
