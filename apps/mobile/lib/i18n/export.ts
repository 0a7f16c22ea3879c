import prettyBytes from 'pretty-bytes';

import { common } from './common';

export const exporting = {
  title: 'Export',
  untitled: 'Scan',
  name: 'Name',
  format: 'Format',
  formats: { pdf: 'PDF', jpeg: 'JPEG' },
  quality: 'Quality',
  qualities: { low: 'Low', medium: 'Medium', hd: 'HD' },
  paper: 'Paper',
  papers: { a4: 'A4', letter: 'Letter' },
  range: 'Pages',
  rangeExample: 'All, or 1-3, 5',
  rangeUnreadable: 'Type page numbers and ranges, such as 1-3, 5.',
  noSuchPage: (number: number, pageCount: number): string =>
    `There is no page ${number}. This document has ${common.pages(pageCount)}.`,
  about: (bytes: number): string => `about ${prettyBytes(Number(bytes.toPrecision(2)))}`,
  suggestHd: 'A long, narrow page may be hard to read at this quality.',
  useHd: 'Use HD',
  footerMark: 'Scanned with Flatleaf',
  footerNotice: 'Each page gets a small “Scanned with Flatleaf” footer.',
  removeFooter: 'Remove',
  removeFooterLabel: 'Remove the footer with Premium',
  encrypted: 'The PDF of a locked document opens only with its password.',
  share: 'Share',
  saveToPhotos: 'Save to photos',
  download: 'Download',
  print: 'Print',
  photosDenied: 'Save to photos is off because Flatleaf is not allowed to add to your photos.',
  photosRefused: 'Nothing was saved, because access to your photos was refused.',
  openSettings: 'Settings',
  waiting: 'Waiting for pages to finish processing',
  preparing: 'Preparing your pages',
  prepared: (done: number, total: number): string => `${done} of ${common.pages(total)}`,
  ready: 'Ready to share',
  readyMessage: 'Your browser needs one more tap to open its share sheet.',
  downloaded: (names: string[]): string =>
    names.length === 1 ? `Downloaded ${names[0]}` : `Downloaded ${names.length} files`,
  savedToPhotos: (names: string[]): string => `Saved ${common.pages(names.length)} to your photos`,
};
