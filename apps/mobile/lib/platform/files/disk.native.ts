import { Paths } from 'expo-file-system';

import { StorageFullError } from './types';

/** A file system needs some room beyond a file's own bytes. */
const SLACK_BYTES = 1_000_000;

/** Runs a synchronous native call in a turn of its own, so that a throw becomes a rejection. */
export function later<Result>(call: () => Result): Promise<Result> {
  return Promise.resolve().then(call);
}

/** Runs a native write of `size` bytes, and tells a full disk from other failures. */
export async function writeToDisk(size: number, write: () => void): Promise<void> {
  try {
    await later(write);
  } catch (cause) {
    // Neither platform gives a code for a full disk, and iOS translates the message.
    if (Paths.availableDiskSpace > size + SLACK_BYTES) throw cause;
    throw new StorageFullError('The disk is full.', { cause });
  }
}
