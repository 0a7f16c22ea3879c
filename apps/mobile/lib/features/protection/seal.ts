import type { Engine } from '@flatleaf/engine/client/types';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import { fromByteArray, toByteArray } from 'base64-js';

import type { Cryptography } from '../../platform/cryptography/types';
import type { Lock, Seal } from '../documents/types';

const ROUNDS = 600_000;

type Tools = { engine: Engine; cryptography: Cryptography };

/** A seal with the salted hash of its password. */
export interface ProvenSeal {
  seal: Seal;
  hash: string;
}

/** The hash and the wrapping key are separate digests of one secret, so neither yields the other. */
async function derive(
  { engine, cryptography }: Tools,
  password: string,
  { salt, rounds }: Pick<Lock, 'salt' | 'rounds'>,
): Promise<{ wrappingKey: Bytes; hash: string }> {
  const input = { password, rounds, salt: toByteArray(salt) as Bytes };
  const secret = await engine.run('stretchPassword', input, { lane: 'live' });
  const digest = (purpose: string): Promise<Bytes> =>
    cryptography.sha256(Uint8Array.of(...secret, ...new TextEncoder().encode(purpose)));
  return { wrappingKey: await digest('wrap'), hash: fromByteArray(await digest('hash')) };
}

/** A new random key, wrapped under the password. */
export async function makeSeal(tools: Tools, password: string): Promise<ProvenSeal> {
  const { uuid, randomBytes, encrypt } = tools.cryptography;
  const stretching = { salt: fromByteArray(randomBytes(16)), rounds: ROUNDS };
  const { wrappingKey, hash } = await derive(tools, password, stretching);
  const key = randomBytes(32);
  const wrappedKey = fromByteArray(await encrypt(wrappingKey, key));
  return { hash, seal: { key, lock: { id: uuid(), ...stretching, wrappedKey } } };
}

/**
 * Null for a wrong password. With no `knownHash`, as on another device, the wrapped key's own tag
 * tells a wrong one.
 */
export async function openSeal(
  tools: Tools,
  lock: Lock,
  password: string,
  knownHash?: string,
): Promise<ProvenSeal | null> {
  const { wrappingKey, hash } = await derive(tools, password, lock);
  if (knownHash && knownHash !== hash) return null;
  const [unwrapped] = await Promise.allSettled([
    tools.cryptography.decrypt(wrappingKey, toByteArray(lock.wrappedKey) as Bytes),
  ]);
  if (unwrapped.status === 'fulfilled') return { hash, seal: { lock, key: unwrapped.value } };
  if (knownHash) throw unwrapped.reason;
  return null;
}
