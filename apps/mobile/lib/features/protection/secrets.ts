import type { Bytes } from '@flatleaf/engine/model/bytes';
import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';

import { strings } from '../../i18n';
import { BiometricError, type Biometrics } from '../../platform/biometrics/types';
import type { KeyValueStore } from '../../platform/keyValue';
import { passwordHashRefOf } from '../documents/door';
import type { Lock, Seal } from '../documents/types';
import { parseJson } from '../storage/json';
import type { ProvenSeal } from './seal';
import { NO_TRIES, triesSchema, type Tries } from './tries';

const hashSchema = z.object({ lockId: z.string(), hash: z.string() });

/**
 * What the device's keychain holds for one document. The password opens the document without any
 * of it. Entries name their lock, so one left from an earlier password is ignored.
 */
export class Secrets {
  private readonly names: Record<'hash' | 'tries' | 'guardedLock' | 'guardedKey', string>;

  constructor(
    private readonly keychain: KeyValueStore,
    private readonly biometrics: Biometrics | null,
    id: string,
  ) {
    const hash = passwordHashRefOf(id);
    this.names = {
      hash,
      tries: `tries.${id}`,
      guardedLock: `biometrics.${id}`,
      guardedKey: `key.${id}`,
    };
  }

  async hash(lock: Lock): Promise<string | undefined> {
    const entry = parseJson(hashSchema, await this.keychain.getItem(this.names.hash));
    return entry?.lockId === lock.id ? entry.hash : undefined;
  }

  async keepHash({ seal, hash }: ProvenSeal): Promise<void> {
    await this.keychain.setItem(this.names.hash, JSON.stringify({ lockId: seal.lock.id, hash }));
    await this.keychain.removeItem(this.names.tries);
  }

  async tries(): Promise<Tries> {
    return parseJson(triesSchema, await this.keychain.getItem(this.names.tries)) ?? NO_TRIES;
  }

  keepTries(tries: Tries): Promise<void> {
    return this.keychain.setItem(this.names.tries, JSON.stringify(tries));
  }

  /** Known without a prompt. */
  async isGuarded(lock: Lock): Promise<boolean> {
    return (await this.keychain.getItem(this.names.guardedLock)) === lock.id;
  }

  async guard({ lock, key }: Seal): Promise<void> {
    if (!this.biometrics) return;
    await this.biometrics.guard(
      this.names.guardedKey,
      fromByteArray(key),
      strings.protection.biometricPrompt,
    );
    await this.keychain.setItem(this.names.guardedLock, lock.id);
  }

  async reveal(lock: Lock): Promise<Seal> {
    try {
      if (!this.biometrics || !(await this.isGuarded(lock))) throw new BiometricError('changed');
      const key = await this.biometrics.reveal(
        this.names.guardedKey,
        strings.protection.biometricPrompt,
      );
      return { lock, key: toByteArray(key) as Bytes };
    } catch (error) {
      if (error instanceof BiometricError && error.refusal === 'changed') await this.unguard();
      throw error;
    }
  }

  async unguard(): Promise<void> {
    await this.biometrics?.forget(this.names.guardedKey);
    await this.keychain.removeItem(this.names.guardedLock);
  }

  async clear(): Promise<void> {
    await this.unguard();
    await this.keychain.removeItem(this.names.hash);
    await this.keychain.removeItem(this.names.tries);
  }
}
