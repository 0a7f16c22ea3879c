import { format } from 'date-fns/format';

import { common } from './common';

const day = (date: string): string => format(date, 'd MMM yyyy');

export const library = {
  title: 'Library',
  empty: 'No documents yet. Tap Scan to start.',
  cannotOpen: 'Your library cannot be opened',
  scan: 'Scan',
  importPhotos: 'Import photos',
  details: (pages: number, date: string): string => `${common.pages(pages)} · ${day(date)}`,
  locked: 'Locked',
  lock: 'Lock with a password',
  lockOptions: 'Password options',
  share: 'Share',
  optionsFor: (name: string): string => `Options for ${name}`,
  sort: 'Sort',
  orders: { newest: 'Newest first', oldest: 'Oldest first', title: 'Title, A to Z' },
  searchField: 'Search titles and text',
  results: (count: number): string => (count === 1 ? '1 result' : `${count} results`),
  noResults: 'Nothing found',
  noResultsAdvice:
    'Try fewer letters. Pages are searched once their text is recognised; locked documents are found by title only.',
  renameTitle: 'Rename document',
  name: 'Name',
  unreadable: {
    notice: (count: number): string =>
      `${common.documents(count)} cannot be read: damaged, or saved by a newer Flatleaf. The files have been kept.`,
    remove: 'Remove',
    question: (count: number): string => `Remove the files of ${common.documents(count)}?`,
    warning:
      'Update Flatleaf first, in case a newer version can read them. Removing cannot be undone.',
  },
  folders: {
    label: 'Folders',
    all: 'All',
    move: 'Move',
    moveTo: 'Move to folder',
    create: 'New folder',
    createAction: 'Create',
    none: 'No folder',
    name: 'Folder name',
    rename: 'Rename folder',
    remove: 'Remove folder',
    removeDetail: 'Its documents stay in the Library.',
    moved: (count: number, folder: string | null): string =>
      folder === null
        ? `Took ${common.documents(count)} out of the folder`
        : `Moved ${common.documents(count)} to ${folder}`,
  },
  merge: {
    action: 'Merge',
    title: 'Merge documents',
    summary: (pages: number): string =>
      `${common.pages(pages)} in this order. The parts go to the Trash.`,
    earlier: (title: string): string => `Move ${title} up`,
    later: (title: string): string => `Move ${title} down`,
    whichPassword: 'Which password should open it?',
    passwordOf: (title: string): string => `The password of ${title}`,
    done: (title: string): string => `Merged into ${title}`,
  },
  trash: {
    title: 'Trash',
    moved: (count: number): string => `Moved ${common.documents(count)} to the Trash`,
    empty: 'The Trash is empty',
    rule: (days: number): string =>
      `Deleted documents wait here for ${days} days, then are removed for good.`,
    details: (pages: number, days: number): string =>
      `${common.pages(pages)} · ${days === 1 ? '1 day' : `${days} days`} left`,
    restore: 'Restore',
    restoreNamed: (title: string): string => `Restore ${title}`,
    restored: 'Restored to the Library',
    deleteNow: 'Delete now',
    deleteNamed: (title: string): string => `Delete now: ${title}`,
    question: (what: string): string => `Delete ${what} for good?`,
    warning: 'This cannot be undone.',
    emptyAction: 'Empty Trash',
  },
};
