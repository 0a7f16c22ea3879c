import { IMPORT_LIMITS } from '@flatleaf/engine/model/intake';

const { imageBytes, imagePixels, pdfBytes, pdfPages } = IMPORT_LIMITS;

export const intake = {
  importPdf: 'Import PDF',
  subtitle: 'Ready to sign, highlight and send',
  waiting: 'Waiting',
  opening: 'Opening',
  pageOf: (done: number, count: number): string => `Page ${done} of ${count}`,
  imported: 'Imported',
  notImported: 'Not imported',
  allImported: (count: number): string => (count === 1 ? 'PDF imported' : `${count} PDFs imported`),
  passwordTitle: 'This PDF has a password',
  passwordMessage: (name: string): string =>
    `Enter it to import “${name}”. The copy in Flatleaf will not have this password.`,
  password: 'Password',
  open: 'Open',
  failures: {
    'file-empty': 'This file is empty. Download or save it again.',
    'not-an-image': 'This file is not a JPEG, PNG, HEIC, WebP, AVIF or GIF image.',
    'image-damaged': 'This image is damaged or cut off. Download or save it again.',
    'image-too-large': `This image is too large. The limit is ${imageBytes / 1e6} MB.`,
    'image-too-many-pixels': `This image is too large. The limit is ${imagePixels / 1e6} megapixels.`,
    'not-a-pdf': 'This file is not a PDF.',
    'pdf-damaged': 'This PDF is damaged or cut off. Download it again, or ask for a new copy.',
    'pdf-too-large': `This PDF is too large. The limit is ${pdfBytes / 1e6} MB.`,
    'pdf-too-many-pages': `This PDF has too many pages. The limit is ${pdfPages.toLocaleString('en')} pages.`,
    'pdf-needs-password': 'This PDF needs its password to open.',
    'pdf-wrong-password': 'Wrong password. Try again.',
  },
};
