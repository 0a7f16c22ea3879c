import { common } from './common';

const { documents } = common;

export const backup = {
  title: 'Backup and restore',
  rowDetail: 'Keep a copy of your library in one file',
  heroTitle: 'Your library in one file',
  heroMessage: 'This device holds the only copy of your scans. Keep a backup somewhere else.',
  contents: 'What a backup holds',
  documents: 'Documents',
  documentsDetail: 'With their marks and text. Anyone with the file can see them.',
  locked: 'Locked documents',
  lockedDetail: 'Still encrypted. Their password opens them on any device.',
  others: 'Signatures and settings',
  last: (date: string): string => `Last created ${date}`,
  never: 'No backup yet',
  create: 'Create backup',
  restore: 'Restore from a backup',
  restoreNote: 'Restoring adds what is missing here. It never replaces a document.',
  creating: 'Creating the backup',
  restoring: 'Restoring',
  keepOpen: 'Keep Flatleaf open',
  fileName: (date: string): string => `Flatleaf backup ${date}.zip`,
  saved: (count: number): string => `Backup of ${documents(count)} created.`,
  leftOut: (count: number): string => `Left out: ${documents(count)} that cannot be read.`,
  restored: (count: number): string =>
    count === 0 ? 'No documents were missing.' : `${documents(count)} restored.`,
  alreadyHere: (count: number): string =>
    `${documents(count)} ${count === 1 ? 'was' : 'were'} already here.`,
  blocked: (count: number): string =>
    `Not restored: ${documents(count)} with an unreadable copy here. Remove that copy in the Library, then restore again.`,
  restoreStopped: 'Restore stopped. What came back is kept; restore again to get the rest.',
  failures: {
    'not-a-backup': 'This file is not a Flatleaf backup. Nothing was changed.',
    'backup-damaged': 'This backup is damaged or cut off. Nothing was changed.',
    'backup-newer':
      'This backup was made by a newer Flatleaf. Update the app to restore it. Nothing was changed.',
  },
};
