import type { Page } from '@playwright/test';

import { contractPdf } from '../support/arriving-pdfs';
import { givePremium, seed, setStored, setSwitches } from '../support/browser-storage';
import { choosePdfs } from '../support/choose-file';
import { addDocument } from '../support/documents';
import { addHousehold, LONG_NAME } from '../support/household';
import { importPhotos } from '../support/scanning';
import { button } from './fixtures';
import { restore } from './library-steps';

/** An address to open, the name of a button to press, or anything else to do. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** The steps from the state before, then a text that shows once this state is reached. */
type Stop = [...steps: Step[], text: string | RegExp];

const pick = (role, name) => (page) => page.getByRole(role, { name }).first().click();
const type = (label, text) => (page) => page.getByLabel(label, { exact: true }).fill(text);
const escape = (page) => page.keyboard.press('Escape');
const furnish = (page) => seed(page, addHousehold);
const switches = (positions) => (page) => setSwitches(page, positions);
const settings = (fields) => (page) => setStored(page, 'settings', fields);
const stall = (url) => (page) => page.route(url, () => {});
const drawer = (name) => (page) => button(page.getByRole('navigation'), name).click();
const go = (name): Step[] => ['Open menu', drawer(name)];
const damage = (page) =>
  seed(page, async (library, { disk }) => {
    await addDocument(library);
    await library.list();
    disk.keyValue.clear();
    for (const [path, bytes] of disk.files) disk.files.set(path, bytes.slice(0, 40));
  });
const junk = Buffer.from('Holiday plans');
const importPdfs = async (page) =>
  choosePdfs(page, { [`${LONG_NAME}.pdf`]: junk, 'Annex.pdf': await contractPdf(1, 'sesame') });

/** Every screen, sheet and dialog, in the order in which one visit can reach them. */
export const TOURS: Record<string, Record<string, Stop>> = {
  'a fresh install': {
    'empty library': ['/', 'No documents yet'],
    drawer: ['Open menu', /^Version/],
    'no signatures': [drawer('Signatures'), 'No signatures yet'],
    'signature pad': ['New signature', 'Sign here'],
    'no faxes': [escape, ...go('Fax history'), 'No faxes yet'],
    'empty trash': [...go('Trash'), 'The Trash is empty'],
    settings: [...go('Settings'), 'Auto shutter'],
    'a setting': [/^Default quality/, 'HD'],
    languages: [escape, /^Languages/, 'Polish'],
    downloading: [stall('**/language-packs/*'), 'Download Czech', /^0 B of/],
    backup: ['/backup', 'No backup yet'],
    'refused backup': [(page) => restore(page, junk), 'not a Flatleaf backup'],
  },
  'buying and importing': {
    paywall: [switches({ billing: 'refused' }), '/paywall', 'Free for 3 days'],
    'refused purchase': [/free trial$/, 'Your card was declined'],
    premium: [givePremium, '/paywall', 'You have Premium'],
    'PDF password': ['Back', importPdfs, 'This PDF has a password'],
    imported: [type('Password', 'sesame'), 'Open', /^Imported$/],
    'unreadable document': [damage, '/', 'cannot be read'],
    'missing document': ['/document/gone', 'Cannot open this document'],
    'app lock': [
      switches({ biometrics: 'lockedOut' }),
      settings({ appLock: true }),
      '/',
      'Too many',
    ],
  },
  'the library': {
    library: [furnish, '/', 'A fax failed'],
    sort: [/^Sort/, 'Oldest first'],
    'document menu': [escape, /^Options for Wohn/, 'Lock with a password'],
    rename: ['Rename', type('Name', ' '), 'Save', 'Enter a name'],
    selection: [
      escape,
      'Select',
      pick('checkbox', 'Lease'),
      pick('checkbox', 'Wohn'),
      '2 selected',
    ],
    move: ['Move', 'New folder'],
    merge: [escape, 'Merge', 'Merge documents'],
    search: [escape, 'Cancel', 'Search', type('Search titles and text', 'the'), '2 results'],
    'nothing found': [type('Search titles and text', 'tiger'), 'Nothing found'],
    signatures: ['/signatures', 'Signature 1'],
    'delete signature': [/^Options for Wohn/, 'Delete', 'stay as they are'],
    'fax history': [escape, ...go('Fax history'), 'The line was busy'],
    trash: [...go('Trash'), '30 days left'],
  },
  scanning: {
    'no camera': [switches({ camera: 'device' }), '/scan', /No camera found|Camera access is off/],
    'refused photo': [(page) => importPhotos(page, { 'Plans.jpg': junk }), 'could not be imported'],
    camera: [switches({ camera: 'sample' }), settings({ autoShutter: false }), '/scan', 'Tap the'],
    'colour mode': [/^Colour mode/, 'Enhanced'],
    adjust: [escape, 'Take photo', 'Keep page'],
    preview: [pick('radio', /^Black|B&W/), 'Keep page'],
    'one page taken': ['Keep page', '1 page'],
  },
  'a free user’s document': {
    'failed page': [furnish, '/', /^Blurred/, 'could not be processed'],
    'no text yet': ['Back', /^Groceries/, 'Recognise text', 'Turn this scan into text'],
    document: ['Back', 'Back', /^Lease/, 'Page 1 of 3'],
    'add pages': ['Add pages', 'Scan with the camera'],
    export: [escape, 'Share', /about \d/],
    'wrong range': [pick('radio', 'JPEG'), type('Pages', '9'), 'There is no page 9'],
    print: [escape, 'Print', 'Quality'],
    'edit page': [escape, 'Edit page', 'Apply to all pages'],
    text: ['Back', /^Recognise text/, 'free recognitions left'],
    'text language': [/^English/, 'Croatian'],
    reorder: [escape, 'Back', 'Reorder', pick('checkbox', 'Page 2'), '1 selected'],
    'move page': ['Move', 'New position'],
    delete: [escape, 'Back', 'Delete', 'Delete document'],
    toast: ['Delete page 1', 'Deleted 1 page'],
    'fax needs Premium': [
      (page) => page.goto(`${page.url().split('?')[0]}/fax`),
      (page) => page.getByText('Free for 3 days').waitFor(),
      'Back',
      'See Premium',
    ],
  },
  marking: {
    sign: [furnish, '/', /^Lease/, 'Sign', 'Tap a spot'],
    'choose signature': ['Signature', 'Choose a signature'],
    'placed signature': [/^Signature 1/, 'Sign and fill in'],
    discard: ['Back', 'Discard your changes?'],
    highlight: ['Discard', 'Highlight', 'Draw over the text'],
  },
  'a Premium user’s document': {
    'long title': [
      furnish,
      givePremium,
      stall('**/english-pack.*'),
      '/',
      /^Wohn.*1 page/,
      'Page 1 of 1',
    ],
    reading: ['Recognise text', 'Reading the text'],
    protect: ['Back', 'Protect', type('New password', 'abc'), 'Lock document', 'Use 4 to 32'],
    unlock: ['/', /^Passport/, type('Password', 'wrong'), 'Unlock', '4 tries left'],
    'lock options': [type('Password', 'abcd1'), 'Unlock', 'Protect', 'Remove password'],
    'locked export': ['Back', 'Share', 'opens only with its password'],
    fax: [escape, 'Back', /^Lease/, 'Fax', /Black and white · \d/],
    'fax close-up': ['Preview of page 1', 'As it will arrive'],
    country: [escape, /^Country/, 'Albania'],
    'wrong number': [
      escape,
      type('Cover note (optional)', 'Hi'),
      type('Fax number', '12'),
      'Invalid',
    ],
    'fax notice': [type('Fax number', '202 555 0100'), 'Send', 'will leave your device'],
    uploading: [stall('**/faxes'), 'Send fax', 'Uploading'],
  },
};

export async function reach(page: Page, stop: Stop): Promise<void> {
  for (const step of stop.slice(0, -1)) {
    if (typeof step === 'function') await step(page);
    else if (typeof step === 'string' && step.startsWith('/')) await page.goto(step);
    else await button(page, step).click();
  }
  const text = stop.at(-1) as string | RegExp;
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}
