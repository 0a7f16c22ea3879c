import { z } from 'zod';

import type { FileStore } from '../../platform/files/types';
import { encodeJson, parseJson } from './json';

// A record that changes is kept as numbered files in its folder, because no file can be replaced
// atomically. The newest one that is whole wins.

export interface Revision<Value> {
  number: number;
  value: Value;
}

export class UnreadableRecordError extends Error {
  override name = 'UnreadableRecordError';
}

export function revisionName(number: number): string {
  return `record-${number}.json`;
}

/** The numbers of the records among a folder's names, newest first. */
export function revisionNumbers(names: string[]): number[] {
  return names
    .flatMap((name) => /^record-(\d+)\.json$/.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((a, b) => b - a);
}

/**
 * Null when no record is whole. A whole one of a shape that `schema` refuses, such as a newer
 * format, is an `UnreadableRecordError`: an older one must not be taken in its place.
 */
export async function readNewestRevision<Value>(
  files: FileStore,
  folder: string,
  schema: z.ZodType<Value>,
): Promise<Revision<Value> | null> {
  for (const number of revisionNumbers(await files.list(folder))) {
    const name = revisionName(number);
    let json: unknown;
    try {
      json = parseJson(z.unknown(), await files.read(`${folder}/${name}`));
    } catch (error) {
      if ((await files.list(folder)).includes(name)) throw error;
      // A writer replaced it between the listing and the reading.
      return readNewestRevision(files, folder, schema);
    }
    if (json === null) continue;
    const parsed = schema.safeParse(json);
    if (!parsed.success) throw new UnreadableRecordError(folder, { cause: parsed.error });
    return { number, value: parsed.data };
  }
  return null;
}

/** Writes the next record, then removes those before it. Writers must take turns. */
export async function writeRevision(
  files: FileStore,
  folder: string,
  value: unknown,
): Promise<number> {
  const earlier = revisionNumbers(await files.list(folder));
  const number = (earlier.at(0) ?? 0) + 1;
  await files.write(`${folder}/${revisionName(number)}`, encodeJson(value));
  for (const old of earlier) await files.remove(`${folder}/${revisionName(old)}`);
  return number;
}
