import { FAX_LIMITS } from '@flatleaf/contract/fax';
import { format } from 'date-fns/format';
import prettyBytes from 'pretty-bytes';

import { common } from './common';

const sheets = (pages: number, cover: boolean): string =>
  cover ? `${common.pages(pages)} + cover sheet` : common.pages(pages);

export const fax = {
  title: 'Send a fax',
  send: 'Send',
  sheets,
  locked: { title: 'Faxing is part of Premium', action: 'See Premium' },
  pitch: 'Send any scan to a fax number, and get a confirmation when it arrives.',
  noServer: {
    title: 'Faxing is not available',
    message: 'The fax server’s address is not set in this build of Flatleaf.',
  },
  country: 'Country',
  countryNamed: (name: string, code: string): string => `Country: ${name}, ${code}`,
  searchCountries: 'Search by name or code',
  number: 'Fax number',
  numberHint: 'Type it with its area code, or paste it.',
  dials: (number: string): string => `Will be sent to ${number}`,
  doubtful:
    'This does not look like a number in that country. Check the area code, and start a number abroad with +.',
  numberProblems: {
    length: 'Invalid fax number. It needs 7 to 15 digits, counting the country code.',
    extension: 'A fax cannot dial an extension. Use the machine’s direct number.',
    characters: 'Invalid fax number. Enter one number, in digits only.',
  },
  coverNote: 'Cover note (optional)',
  noteHint: 'A note goes on a cover sheet, ahead of your pages.',
  senderName: 'Your name (optional)',
  senderNumber: 'Your phone or fax number (optional)',
  senderHint: 'Both go on the cover sheet, and are remembered for next time.',
  preview: 'Preview',
  previewDetail: (bytes: number | undefined): string =>
    bytes ? `Black and white · ${prettyBytes(bytes)}` : 'Black and white',
  previewOf: (page: number): string => `Preview of page ${page}`,
  asItArrives: 'As it will arrive. Pinch to zoom.',
  tooManyPages: (count: number): string =>
    `A fax can have at most ${FAX_LIMITS.pages} pages, and this one has ${count}. Choose the pages to send.`,
  tooLarge: `A fax can be at most ${prettyBytes(FAX_LIMITS.bytes)}, and these pages come to more. Choose fewer pages.`,
  offerRange: (range: string): string => `Use pages ${range}`,
  preparing: 'Preparing the fax',
  notice: {
    title: 'These pages will leave your device',
    message:
      'To send a fax, Flatleaf uploads the pages, the number and any cover note to its fax server. The server deletes them when the fax is delivered or has failed.',
    action: 'Send fax',
  },
  discard: {
    title: 'Discard this fax?',
    message: 'It has not been sent, and what you typed will be lost.',
    action: 'Discard',
    cancel: 'Keep editing',
  },
  history: {
    title: 'Fax history',
    empty: 'No faxes yet',
    emptyMessage: 'Open a document and tap Fax. You can follow its delivery here.',
    toLibrary: 'Choose a document',
    time: (date: string): string => format(date, 'd MMM yyyy, HH:mm'),
    statuses: {
      queued: 'Queued',
      uploading: 'Uploading',
      sending: 'Sending',
      delivered: 'Delivered',
      failed: 'Failed',
    },
    offline: 'Waiting for a connection.',
    unreachable: 'The fax server has not answered yet. Trying again.',
    keepOpen: 'Keep Flatleaf open until the fax is uploaded.',
    handedOver: 'The fax server has it. You can close Flatleaf.',
    faxTo: (number: string): string => `Fax to ${number}`,
    actionOn: (action: string, number: string): string => `${action}: fax to ${number}`,
    confirmation: 'Share confirmation',
    remove: 'Remove',
    removal: {
      title: 'Remove this fax from the history?',
      message:
        'You will no longer be able to retry it or share its confirmation. The document stays.',
      action: 'Remove',
    },
    cancellation: {
      title: 'Cancel this fax?',
      message: 'It has not left your device, and will not be sent.',
      action: 'Cancel fax',
      cancel: 'Keep it',
    },
    cancelled: 'Fax cancelled',
    tooLate: 'This fax is already on its way.',
  },
  banner: {
    failed: (count: number): string => (count === 1 ? 'A fax failed.' : `${count} faxes failed.`),
    waiting: (count: number): string =>
      `${count === 1 ? 'A fax is' : `${count} faxes are`} waiting to go. Keep Flatleaf open.`,
    view: 'View',
  },
  reasons: {
    unsent: 'The fax could not be uploaded within 24 hours, so it was not sent.',
    unconfirmed:
      'Delivery was not confirmed within 24 hours. Retry checks first, and never sends it twice.',
    pagesGone: 'The pages are no longer on this device, so the fax was not sent.',
    pagesGoneUnconfirmed:
      'The pages are no longer on this device. Ask the recipient whether the fax arrived.',
    unexplained: 'The fax could not be delivered.',
  },
  report: {
    heading: 'Fax confirmation',
    fileName: (date: string): string => `Fax confirmation ${format(date, 'yyyy-MM-dd HH.mm')}.pdf`,
    summary: 'Delivered. The receiving machine confirmed every page.',
    to: 'Sent to',
    document: 'Document',
    pages: 'Pages',
    submitted: 'Submitted',
    confirmed: 'Confirmation received',
    reference: 'Reference',
    time: (date: string): string => format(date, 'd MMMM yyyy, HH:mm:ss (OOOO)'),
    footnote:
      'Times are by the sender’s device. The fax arrived between the two times that are given here.',
  },
};
