import type { Bytes } from '@flatleaf/engine/model/bytes';

import type { OpenDeviceKey } from '../../platform/deviceKey/types';
import type { Device, Library } from '../documents/library';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import { withoutParcel } from './job';
import { faxJobSchema, type FaxJob } from './types';

const FOLDER = 'outbox';

export interface StoreParts extends Device {
  library: Library;
  openDeviceKey: OpenDeviceKey;
}

/** The fax jobs and their parcels. A parcel is a job's whole upload, encrypted, named by its id. */
export class FaxStore {
  /** Oldest first. */
  readonly jobs: StoredValue<FaxJob[]>;

  constructor(private readonly parts: StoreParts) {
    this.jobs = createStoredValue(parts, 'faxJobs', faxJobSchema.array(), []);
  }

  async find(id: string): Promise<FaxJob | undefined> {
    return (await this.jobs.read()).find((job) => job.id === id);
  }

  /** Returns the changed job, or nothing if it has been removed. */
  async change(id: string, change: (job: FaxJob) => FaxJob): Promise<FaxJob | undefined> {
    const jobs = await this.jobs.update((all) =>
      all.map((job) => (job.id === id ? change(job) : job)),
    );
    return jobs.find((job) => job.id === id);
  }

  add(job: FaxJob, form: Bytes): Promise<void> {
    const { coordinator, files, openDeviceKey } = this.parts;
    const path = `${FOLDER}/${job.id}`;
    return coordinator.exclusively(FOLDER, async () => {
      try {
        await files.write(path, await (await openDeviceKey()).encrypt(form));
        await this.jobs.update((all) => [...all, job]);
      } catch (error) {
        await files.remove(path);
        throw error;
      }
    });
  }

  /** Null when the parcel is lost for good, as after a move to a phone that lacks its key. */
  openParcel(id: string): Promise<Bytes | null> {
    const { coordinator, files, openDeviceKey } = this.parts;
    return coordinator.exclusively(FOLDER, async () => {
      if (!(await files.list(FOLDER)).includes(id)) return null;
      const key = await openDeviceKey();
      return key.decrypt(await files.read(`${FOLDER}/${id}`)).catch(() => null);
    });
  }

  /** Deletes each parcel whose job was delivered or removed, or whose document is gone for good. */
  sweep(): Promise<void> {
    const { coordinator, files } = this.parts;
    return coordinator.exclusively(FOLDER, async () => {
      for (const id of await files.list(FOLDER)) {
        let job = await this.find(id);
        if (job && (await this.isGone(job.documentId))) job = await this.change(id, withoutParcel);
        if (!job?.hasParcel) await files.remove(`${FOLDER}/${id}`);
      }
    });
  }

  /** A document that cannot be read is still there. */
  private async isGone(documentId: string): Promise<boolean> {
    const [found] = await Promise.allSettled([this.parts.library.shelf.find(documentId)]);
    return found.status === 'fulfilled' && found.value === null;
  }
}
