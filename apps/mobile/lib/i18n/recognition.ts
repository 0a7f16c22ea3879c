import prettyBytes from 'pretty-bytes';

const size = (bytes: number): string => prettyBytes(Number(bytes.toPrecision(2)));

export const recognition = {
  title: 'Text',
  noText: 'No text found on this page.',
  invitation: 'Turn this scan into text',
  invitationDetail:
    'Select it, copy it, and find it again in the Library and in your PDFs. The pages are read on this device.',
  again: 'Read again',
  start: {
    first: (): string => 'Recognise text',
    rest: (count: number): string =>
      count === 1 ? 'Read 1 more page' : `Read ${count} more pages`,
    again: (_: number, language: string): string => `Read again in ${language}`,
  },
  left: (left: number, limit: number): string =>
    left === 0
      ? 'No free recognitions left today'
      : `${left} of ${limit} free recognitions left today`,
  replace: {
    title: 'Replace the PDF’s own text?',
    message: 'This text came with the imported PDF. It is usually more exact than recognised text.',
    action: 'Replace',
    cancel: 'Keep it',
  },
  freeToFinish: 'Finishing this run uses no recognition',
  reading: 'Reading the text',
  pagesRead: (done: number, total: number): string =>
    `Page ${Math.min(done + 1, total)} of ${total}`,
  steps: {
    unread: 'Not read yet',
    waiting: 'Waiting',
    reading: 'Reading…',
    failed: 'Could not be processed',
  },
  copyAll: 'Copy all',
  copyPage: (number: number): string => `Copy page ${number}`,
  copied: 'Text copied',
  notCopied: 'The text could not be copied. Use Share text instead.',
  share: 'Share text',
  nothingToSend: 'There is no text in this document.',
  settings: 'Text recognition',
  auto: 'Read new pages',
  autoDetail: 'Automatically, so that search finds everything',
  autoWaits: (language: string): string => `Starts once ${language} is downloaded`,
  searching: (results: string): string => `${results} so far…`,
  packs: {
    title: 'Languages',
    subtitle: 'For text recognition',
    language: 'Language',
    pick: 'Language of the text',
    search: 'Search languages',
    installed: 'On this device',
    available: 'Download once, use offline',
    builtIn: 'Built in',
    needsDownload: 'Downloads once',
    unavailable: 'Not on the server',
    connecting: 'Connecting…',
    size,
    download: (language: string): string => `Download ${language}`,
    downloading: (language: string): string => `Downloading ${language}`,
    received: (received: number, total: number): string => `${size(received)} of ${size(total)}`,
    ready: (language: string): string => `${language} is on this device`,
    remove: (language: string): string => `Remove ${language}`,
    removal: (language: string): Record<'title' | 'message' | 'action', string> => ({
      title: `Remove ${language}?`,
      message: 'Text that has been read stays. You can download the language again at any time.',
      action: 'Remove',
    }),
    offline: 'Language pack needs internet once.',
    noServer:
      'The server’s address is not set in this build of Flatleaf, so no language can be downloaded.',
    lacking: (language: string): string =>
      `The server has no ${language} language pack. Choose another language.`,
    serverFailed: 'The language server is not answering. Try again in a moment.',
    cut: 'The download did not arrive whole, so it was not installed.',
  },
  failures: {
    'damaged-pack': 'The language pack was damaged and has been removed. Retry downloads it again.',
  },
};
