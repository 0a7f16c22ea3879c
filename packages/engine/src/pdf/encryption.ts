// The AES-256 security handler of ISO 32000-2, 7.6.4. pdf-lib's keeps its key private and runs AES
// in JavaScript, so it could neither be shared between workers nor use the platform's cipher.
import { PDFHexString, PDFName, type PDFContext, type PDFDict } from '@cantoo/pdf-lib';

import type { Bytes } from '../model/bytes';
import { joinBytes, random } from './bytes';

const BLOCK = 16;
const NOTHING = new Uint8Array();
const ALL_PERMISSIONS = -4;

export interface PdfLock {
  key: Bytes;
  entries: Record<'U' | 'UE' | 'O' | 'OE' | 'Perms', Bytes>;
}

async function cipher(key: Bytes, iv: Bytes, data: Bytes): Promise<Bytes> {
  const usable = await crypto.subtle.importKey('raw', key, 'AES-CBC', false, ['encrypt']);
  return new Uint8Array(await crypto.subtle.encrypt({ name: 'AES-CBC', iv }, usable, data));
}

async function cipherUnpadded(key: Bytes, data: Bytes, iv = new Uint8Array(BLOCK)): Promise<Bytes> {
  return (await cipher(key, iv, data)).slice(0, data.length);
}

async function digest(bits: number, data: Bytes): Promise<Bytes> {
  return new Uint8Array(await crypto.subtle.digest(`SHA-${bits}`, data));
}

/** Algorithm 2.B. */
async function hashPassword(password: Bytes, salt: Bytes, userEntry: Bytes): Promise<Bytes> {
  let hash = await digest(256, joinBytes(password, salt, userEntry));
  for (let round = 1; ; round++) {
    const repeated = joinBytes(...Array<Bytes>(64).fill(joinBytes(password, hash, userEntry)));
    const mixed = await cipherUnpadded(hash.slice(0, 16), repeated, hash.slice(16, 32));
    const choice = mixed.subarray(0, BLOCK).reduce((sum, byte) => sum + byte, 0) % 3;
    hash = await digest(256 + 128 * choice, mixed);
    if (round >= 64 && mixed[mixed.length - 1] <= round - 32) return hash.slice(0, 32);
  }
}

/** Algorithms 8 and 9: what a reader checks a password against, and the key wrapped under it. */
async function wrapKey(key: Bytes, password: Bytes, userEntry: Bytes): Promise<[Bytes, Bytes]> {
  const salts = [random(8), random(8)];
  const [check, wrapper] = await Promise.all(
    salts.map((salt) => hashPassword(password, salt, userEntry)),
  );
  return [joinBytes(check, ...salts), await cipherUnpadded(wrapper, key)];
}

export async function createLock(password: string): Promise<PdfLock> {
  const typed = new TextEncoder().encode(password.normalize()).slice(0, 127);
  const key = random(32);
  const [U, UE] = await wrapKey(key, typed, NOTHING);
  const [O, OE] = await wrapKey(key, typed, U);
  const permissions = new Uint8Array(Int32Array.of(ALL_PERMISSIONS, -1).buffer);
  const Perms = await cipherUnpadded(key, joinBytes(permissions, 'Tadb', random(4)));
  return { key, entries: { U, UE, O, OE, Perms } };
}

export function describeLock(context: PDFContext, { entries }: PdfLock): PDFDict {
  const dictionary = context.obj({
    Filter: 'Standard',
    V: 5,
    R: 6,
    Length: 256,
    P: ALL_PERMISSIONS,
    CF: { StdCF: { CFM: 'AESV3', AuthEvent: 'DocOpen', Length: 32 } },
    StmF: 'StdCF',
    StrF: 'StdCF',
  });
  for (const [name, value] of Object.entries(entries)) {
    dictionary.set(PDFName.of(name), PDFHexString.fromBytes(value));
  }
  return dictionary;
}

/** Data as it goes into the file. */
export async function seal(data: Bytes, lock: PdfLock | null): Promise<Bytes> {
  if (!lock) return data;
  const iv = random(BLOCK);
  return joinBytes(iv, await cipher(lock.key, iv, data));
}

export async function sealString(
  text: Uint8Array | string,
  lock: PdfLock | null,
): Promise<PDFHexString> {
  return PDFHexString.fromBytes(await seal(joinBytes(text), lock));
}
