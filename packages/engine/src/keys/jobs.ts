import type { Bytes } from '../model/bytes';
import type { Job } from '../worker/job';

interface Stretching {
  password: string;
  salt: Bytes;
  rounds: number;
}

/** 32 bytes of PBKDF2-SHA-256. */
async function stretchPassword({ password, salt, rounds }: Stretching): Promise<Bytes> {
  const typed = new TextEncoder().encode(password);
  const key = await crypto.subtle.importKey('raw', typed, 'PBKDF2', false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: rounds };
  return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256));
}

export const keyJobs = { stretchPassword } satisfies Record<string, Job>;
