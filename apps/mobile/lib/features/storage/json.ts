import type { Bytes } from '@flatleaf/engine/model/bytes';
import type { z } from 'zod';

export function encodeJson(value: unknown): Bytes {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Null for what is absent, cut short or of another shape, as after an interrupted write. */
export function parseJson<Value>(
  schema: z.ZodType<Value>,
  stored: Bytes | string | null,
): Value | null {
  if (stored === null) return null;
  try {
    const text = typeof stored === 'string' ? stored : new TextDecoder().decode(stored);
    return schema.safeParse(JSON.parse(text)).data ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
