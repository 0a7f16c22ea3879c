import type { ArchiveReading, ArchiveWriting } from '../model/archive';
import { EngineError, toFailure } from '../model/failure';
import { importPart, type Job, type JobTools } from '../worker/job';

type Zip = typeof import('./zip');

async function writeArchive(writing: ArchiveWriting, tools: JobTools): Promise<void> {
  const zip = await importPart<Zip>('zip', tools);
  await zip.writeArchive(writing);
}

async function readArchive(reading: ArchiveReading, tools: JobTools): Promise<void> {
  if (reading.size === 0) throw new EngineError('file-empty');
  const signature = await reading.read({ offset: 0, length: Math.min(2, reading.size) });
  if (new TextDecoder().decode(signature) !== 'PK') throw new EngineError('not-a-backup');
  const zip = await importPart<Zip>('zip', tools);
  try {
    await zip.readArchive(reading);
  } catch (error) {
    throw new EngineError('backup-damaged', toFailure(error).message);
  }
}

export const archiveJobs = { writeArchive, readArchive } satisfies Record<string, Job>;
