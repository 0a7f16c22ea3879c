import { languageCodeSchema } from '@flatleaf/contract/languages';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import { markSchema } from '@flatleaf/engine/model/marks';
import { quadSchema, rotationSchema, sizeSchema } from '@flatleaf/engine/model/plane';
import { wordSchema } from '@flatleaf/engine/model/words';
import { z } from 'zod';

// Stored format 1, described in docs/storage.md. What these schemas accept must keep opening.

export const STORED_FORMAT = 1;

export const idSchema = z.string().regex(/^[\w-]+$/);

/** A file's name inside its document's folder. */
const pathSchema = z.string().regex(/^[\w-]+\.(jpg|png|json)$/);

export const colourModeSchema = z.enum(['color', 'grayscale', 'bw']);
export type ColourMode = z.infer<typeof colourModeSchema>;

export const pageSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  status: z.enum(['pending', 'ready', 'failed']),
  /** In colour, a page that came from a PDF is left as it is. */
  origin: z.enum(['photo', 'pdf']),
  originalPath: pathSchema,
  /** Null until the outline has been looked for. */
  corners: quadSchema.nullable(),
  /** The other side of an ID card. */
  back: z.object({ originalPath: pathSchema, corners: quadSchema }).nullable(),
  /** Millimetres of the unrotated page, where they are known. */
  physicalSize: sizeSchema.nullable(),
  colourMode: colourModeSchema,
  filter: z.enum(['none', 'enhanced']),
  rotation: rotationSchema,
  /** Corrected and filtered, but unrotated and without marks. Null until first processed. */
  processedPath: pathSchema.nullable(),
  /** Unrotated, with marks. */
  thumbnailPath: pathSchema.nullable(),
  /** The size of the processed image, or of the original until there is one. */
  widthPx: z.int(),
  heightPx: z.int(),
  marks: z.array(markSchema),
  /** The page's `PageText`, once it has been read. */
  textPath: pathSchema.nullable(),
});
export type Page = z.infer<typeof pageSchema>;

export const pageTextSchema = z.object({
  format: z.literal(STORED_FORMAT),
  pageId: idSchema,
  /** Null for text that came with a PDF. */
  language: languageCodeSchema.nullable(),
  text: z.string(),
  blocks: z.array(wordSchema),
  createdAt: z.string(),
});
export type PageText = z.infer<typeof pageTextSchema>;

const lockSchema = z.object({
  /** Names the key. Each password has a key of its own. */
  id: idSchema,
  salt: z.base64(),
  rounds: z.int().positive(),
  wrappedKey: z.base64(),
});
export type Lock = z.infer<typeof lockSchema>;

/** A lock with its key unwrapped. It is only ever in memory. */
export interface Seal {
  lock: Lock;
  key: Bytes;
}

export const recordSchema = z.object({
  format: z.literal(STORED_FORMAT),
  id: idSchema,
  title: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
  folder: z.string().nullable(),
  ocrLanguage: languageCodeSchema.nullable(),
  pageOrder: z.array(idSchema),
  locked: z.boolean(),
  passwordHashRef: z.string().nullable(),
  lock: lockSchema.nullable(),
  /** Every file that the pages use, so that a folder can be swept or copied without its key. */
  files: z.array(pathSchema),
  /** In `pageOrder`. For a locked document: their JSON, encrypted, in base64. */
  pages: z.union([z.array(pageSchema), z.string()]),
});
export type DocumentRecord = z.infer<typeof recordSchema>;

/** What can be known of a document without its key. */
export type DocumentDetails = Omit<DocumentRecord, 'pages'>;

export interface ScanDocument extends DocumentDetails {
  pages: Page[];
}

/** What can be changed without the key. */
export type Description = Pick<DocumentRecord, 'title' | 'folder' | 'deletedAt' | 'ocrLanguage'>;

/** A document in the middle of an edit. Change it in place; nothing counts until the edit ends. */
export interface Draft {
  readonly id: string;
  pages: Page[];
  /** Setting it encrypts, or decrypts, every file when the edit ends. */
  seal: Seal | null;
  /** Stores a new file and returns the path for a page to hold. */
  write: (bytes: Bytes, extension: 'jpg' | 'png' | 'json') => Promise<string>;
  newId: () => string;
}

/**
 * The one way to a document's pages and files. It keeps the key that was held when it was opened,
 * so a job that began on an unlocked document can finish after the document locks again.
 */
export interface Door {
  readonly id: string;
  load: () => Promise<ScanDocument>;
  read: (path: string) => Promise<Bytes>;
  /** Where an image view can load a file itself. Null when it has to be read. */
  addressOf: (path: string) => Promise<string | null>;
  /**
   * All or nothing, and one at a time: `change` must not start another edit of this document. Work
   * that the user did not ask for edits `quietly`, which leaves the document's date alone.
   */
  edit: <Result>(
    change: (draft: Draft) => Result | Promise<Result>,
    options?: { quietly?: boolean },
  ) => Promise<Result>;
  /** The lock and key, for a new document to inherit. */
  seal: () => Promise<Seal | null>;
}
