export const storage = {
  full: 'This device is out of storage. Free some space and try again. Nothing that was saved is lost.',
  unreadable:
    'This document cannot be read. It is damaged, or was saved by a newer Flatleaf. Its files have been kept.',
  locked: 'This document is locked. Unlock it and try again.',
  missing: 'This document is no longer here.',
  cannotOpen: 'Cannot open this document',
  toLibrary: 'Go to the Library',
  crashed: 'Flatleaf hit a snag. Your documents are safe.',
  pageMissing: 'This page is no longer in the document.',
  pictureMissing: 'This image cannot be shown',
  splitNeedsRest: 'Leave at least one page in this document.',
  titleEmpty: 'Enter a name.',
  titleTooLong: (most: number): string => `A name can have at most ${most} characters.`,
  defaultTitle: (time: string): string => `Scan ${time}`,
  unexpected: (detail: string): string => `Something went wrong. Please try again. (${detail})`,
  failures: {
    cancelled: 'Cancelled.',
    crashed: 'Flatleaf ran out of memory or could not start its image engine. Please try again.',
  },
};
