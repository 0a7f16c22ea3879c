import { z } from 'zod';

import { pointSchema, quadSchema } from './plane';

// Every position is a fraction of the corrected, unrotated page; every width, of its width.

const owned = { id: z.string(), pageId: z.string() };

const placed = {
  ...owned,
  /** The centre. */
  x: z.number(),
  y: z.number(),
  width: z.number(),
  /** Height over width of the trimmed drawing. */
  aspect: z.number(),
  /** Degrees clockwise. */
  rotation: z.number(),
  colour: z.string(),
  /** The drawing as a filled SVG path, in a box `DRAWING_WIDTH` wide. */
  path: z.string(),
};

export const markSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('signature'), ...placed, signatureId: z.string() }),
  z.object({ kind: z.literal('text'), ...placed, text: z.string() }),
  z.object({ kind: z.literal('tick'), ...placed }),
  z.object({
    kind: z.literal('highlight'),
    ...owned,
    colour: z.string(),
    width: z.number(),
    points: z.array(pointSchema),
  }),
  z.object({
    kind: z.literal('redaction'),
    ...owned,
    corners: quadSchema,
    /** The side of an ID card that it was on, which a tighter outline may have pushed it off. */
    side: z.int().optional(),
  }),
]);
export type Mark = z.infer<typeof markSchema>;

/** A mark that is dragged, resized and turned as a whole. */
export type Placement = Extract<Mark, { path: string }>;
export type Highlight = Extract<Mark, { kind: 'highlight' }>;
export type Redaction = Extract<Mark, { kind: 'redaction' }>;

export type Drawing = Pick<Placement, 'path' | 'aspect'>;

/** A line of text as a drawing, with its width in ems. */
export type Lettering = Drawing & { ems: number };
