import { z } from 'zod';

import { languageCodeSchema } from './languages';

/** `GET` here for the list, and `/language-packs/{code}` for a pack: gzipped traineddata. */
export const PACKS_PATH = '/language-packs';

/** `size` and `sha256` are those of the gzipped bytes, as they are downloaded. */
const packSchema = z.object({
  code: languageCodeSchema,
  size: z.int().positive(),
  sha256: z.hash('sha256'),
});
export type Pack = z.infer<typeof packSchema>;

export const packListSchema = z.object({ packs: z.array(packSchema) });
export type PackList = z.infer<typeof packListSchema>;
