import type { Engine } from '@flatleaf/engine/client/types';

import { strings } from '../../i18n';
import type { Biometrics } from '../../platform/biometrics/types';
import type { KeyValueStore } from '../../platform/keyValue';
import { logFault } from '../../platform/log';
import { lockCopies } from '../documents/copies';
import type { Device, Library } from '../documents/library';
import type { Door, Seal } from '../documents/types';
import { PlainError } from '../errors';
import { isUsablePassword, normalisePassword, PASSWORD_RULE } from './password';
import { makeSeal, openSeal } from './seal';
import { Secrets } from './secrets';
import { afterWrongTry, MOST_TRIES, secondsToWait, type Tries } from './tries';

interface Parts extends Device {
  engine: Engine;
  library: Library;
  keychain: KeyValueStore;
  biometrics: Biometrics | null;
  /** Removes exported copies that still wait in the temporary folder. */
  sweepExports: () => Promise<void>;
}

/** A way into one document. Its door keeps working after the document has locked again. */
export interface Access {
  door: Door;
  /** Null when the document has no lock, or was opened by biometrics. */
  password: string | null;
}

export interface LockStatus {
  secondsToWait: number;
  biometrics: 'on' | 'off' | 'unavailable';
}

class WrongPasswordError extends PlainError {
  constructor(tries: Tries) {
    const { wait, wrong } = strings.protection;
    super(tries.wrong < MOST_TRIES ? wrong(MOST_TRIES - tries.wrong) : wait(secondsToWait(tries)));
  }
}

/** Sets, opens and closes the locks. A key or password stays in memory only while its document is on screen. */
export class Keeper {
  private readonly visits = new Map<string, number>();
  /** The documents that are unlocked now, each with its password if that was typed. */
  private readonly unlocked = new Map<string, string | null>();
  /** Counts the times the user has left, so that a key that arrives afterwards is not held. */
  private departures = 0;

  constructor(private readonly parts: Parts) {
    parts.library.shelf.onChange((id) => void this.clearIfGone(id).catch(logFault));
  }

  /** Marks a document as on screen until the returned function is called. */
  visit(id: string): () => void {
    const count = (change: number): number => {
      const visits = (this.visits.get(id) ?? 0) + change;
      this.visits.set(id, visits);
      return visits;
    };
    count(1);
    return () => {
      if (count(-1) === 0) this.close(id);
    };
  }

  closeAll(): void {
    this.departures += 1;
    for (const id of this.unlocked.keys()) this.close(id);
  }

  /** Null while the document is locked. */
  async access(id: string): Promise<Access | null> {
    const { locked } = await this.parts.library.details(id);
    if (locked && !this.unlocked.has(id)) return null;
    return {
      door: this.parts.library.open(id),
      password: (locked && this.unlocked.get(id)) || null,
    };
  }

  async status(id: string): Promise<LockStatus> {
    const { lock } = await this.parts.library.details(id);
    const secrets = this.secretsOf(id);
    const wait = { secondsToWait: secondsToWait(await secrets.tries()) };
    if (!(await this.parts.biometrics?.isEnrolled())) return { ...wait, biometrics: 'unavailable' };
    return { ...wait, biometrics: lock && (await secrets.isGuarded(lock)) ? 'on' : 'off' };
  }

  /** Rejects with a `WrongPasswordError`, also for the right password during the wait. */
  tryPassword(id: string, typed: string): Promise<Access> {
    const [password, secrets, departures] = [
      normalisePassword(typed),
      this.secretsOf(id),
      this.departures,
    ];
    return this.parts.coordinator.exclusively(`tries/${id}`, async () => {
      const { lock } = await this.parts.library.details(id);
      if (!lock) return { door: this.parts.library.open(id), password: null };
      const before = await secrets.tries();
      if (secondsToWait(before) > 0) throw new WrongPasswordError(before);
      // Counted before it is checked, so that killing the app does not take a try back.
      const tries = afterWrongTry(before);
      await secrets.keepTries(tries);
      const proven = await openSeal(this.parts, lock, password, await secrets.hash(lock));
      if (!proven) throw new WrongPasswordError(tries);
      await secrets.keepHash(proven);
      return this.admit(id, proven.seal, password, departures);
    });
  }

  /** Rejects with a `BiometricError`. */
  async tryBiometrics(id: string): Promise<Access> {
    const { departures } = this;
    const { lock } = await this.parts.library.details(id);
    if (!lock) return { door: this.parts.library.open(id), password: null };
    return this.admit(id, await this.secretsOf(id).reveal(lock), null, departures);
  }

  /** Locks a document, or changes its password. Either way every file goes under a new key. */
  async setPassword(door: Door, typed: string): Promise<Access> {
    if (!isUsablePassword(typed)) throw new PlainError(PASSWORD_RULE);
    const [password, secrets, departures] = [
      normalisePassword(typed),
      this.secretsOf(door.id),
      this.departures,
    ];
    const proven = await makeSeal(this.parts, password);
    await lockCopies(this.parts.library, door, proven.seal);
    // Held beside the old key from the start, so that the screen never finds the document shut.
    this.admit(door.id, proven.seal, this.unlocked.get(door.id) ?? null, departures);
    await door.edit((draft) => void (draft.seal = proven.seal), { quietly: true });
    const access = this.admit(door.id, proven.seal, password, departures);
    await this.parts.sweepExports();
    await secrets.unguard();
    await secrets.keepHash(proven);
    return access;
  }

  async removePassword(door: Door): Promise<void> {
    await door.edit((draft) => void (draft.seal = null), { quietly: true });
    this.close(door.id);
    await this.secretsOf(door.id).clear();
  }

  async setBiometrics(door: Door, wanted: boolean): Promise<void> {
    const [seal, secrets] = [await door.seal(), this.secretsOf(door.id)];
    await (seal && wanted ? secrets.guard(seal) : secrets.unguard());
  }

  private admit(id: string, seal: Seal, password: string | null, departures: number): Access {
    this.unlocked.set(id, password);
    this.parts.library.holdKey(id, seal);
    const door = this.parts.library.open(id);
    if (!this.visits.get(id) || departures !== this.departures) this.close(id);
    return { door, password };
  }

  private close(id: string): void {
    if (!this.unlocked.delete(id)) return;
    this.parts.library.dropKeys(id);
    this.parts.sweepExports().catch(logFault);
  }

  private async clearIfGone(id: string): Promise<void> {
    if (!(await this.parts.library.shelf.find(id))) await this.secretsOf(id).clear();
  }

  private secretsOf(id: string): Secrets {
    return new Secrets(this.parts.keychain, this.parts.biometrics, id);
  }
}
