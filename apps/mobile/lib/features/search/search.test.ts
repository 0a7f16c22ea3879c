import { boxCorners } from '@flatleaf/engine/geometry/quad';
import type { Word } from '@flatleaf/engine/model/words';
import { describe, expect, it, vi } from 'vitest';

import { bootDevice } from '../../../../../test/support/device';
import { addDocument, keyEngine, wordsOf } from '../../../../../test/support/documents';
import { createLibrary } from '../documents/library';
import { makeSeal } from '../protection/seal';
import { matchingWords, snippetOf, termsOf } from './match';
import { bestPages, SearchIndex } from './searchIndex';

const tiny = (text) => ({ text, drawing: { longEdge: 100 } });

function printed(text: string): Word[] {
  return [...text.matchAll(/([^\s|]+)([\s|]?)/g)].map(([, word, gap]) => ({
    ...wordsOf(word)[0],
    after: gap === '|' ? '' : gap,
  })) as Word[];
}

async function search(library, query, index = new SearchIndex(library)) {
  const { documents } = await library.list();
  await index.follow(documents, new AbortController().signal, () => {});
  return index.find(documents, termsOf(query));
}

const titles = async (...args: Parameters<typeof search>) =>
  (await search(...args)).map(({ summary }) => summary.title);
const indexFiles = ({ disk }) => [...disk.files.keys()].filter((path) => path.includes('search'));

describe('matching', () => {
  it.each([
    ['Größere Änderungen', 'GROSSERE anderung', 'Größere Änderungen'],
    ['the tenancy agreement', 'nanc', 'tenancy'],
    ['total due\ntoday due', 'due today', 'due today'],
    ['this agree-\nment ends', 'agreement', 'agree- ment'],
    ['a well-\nknown firm', 'well-known', 'well- known'],
    ["Mr O'Brien pays", 'o’brien', "O'Brien"],
    ['ご|請求\n書|です', '請求書', '請求 書'],
    ['ΟΔΌΣ Αθηνάς', 'οδος', 'ΟΔΌΣ'],
    ['costs (net) $5.00 or 5x00', '(net) $5.00', '(net) $5.00'],
    ['rent for May is late', 'late rent', 'rent late'],
    ['paid to Okonkwo today', ' “Okonkwo”. ', 'Okonkwo'],
    ['made in the U.S.A. by us', 'usa?', 'U.S.A.'],
    ['total 1,234.50 due', '1234.5', '1,234.50'],
    ['Summe 1.234,50 €', '€1,234.50', '1.234,50'],
    ['total 1 234,50 dû', '1234.50', '1 234,50'],
    ['1 item 1234.50', '1\u202f234,50', '1234.50'],
    ['TOTAL RM 14.10', 'RM14.10', 'RM 14.10'],
    ['TOTAL RM14.10', 'RM14.10', 'RM14.10'],
    ['suma 14,10 zł', '14,10zł', '14,10 zł'],
    ['Suite 900 in 1900', '9.00', ''],
    ['quantity 2 9.00', '29.00', ''],
    ['on 12.03.2027 at', '12/03/2027', '12.03.2027'],
    ['on 29-12-2027, at', '29.12.2027', '29-12-2027,'],
    ['on 29/12/2027 at', '29-12', '29/12/2027'],
    ['IBAN DE89 3704 0044 05', 'de893704004405', 'DE89 3704 0044 05'],
    ['call (555) 010-4477 now', '\u202a5550104477\u202c', '(555) 010-4477'],
    ['room 42', '４２', '42'],
    ['some text', '', ''],
  ])('in %j, %j marks %j', (text, query, marked) => {
    const found = matchingWords(printed(text), termsOf(query));
    expect(found.map((word) => word.text).join(' ')).toBe(marked);
    // A hit hands its terms to the document's screen as one string.
    expect(termsOf(termsOf(query).join(' '))).toEqual(termsOf(query));
  });

  it('shows the match as printed, among the words around it', () => {
    const words = printed('one two three four five Café\nMüller six');
    expect(snippetOf(words, termsOf('cafe muller'))).toEqual([
      { text: '…three four five ', found: false },
      { text: 'Café Müller', found: true },
      { text: ' six', found: false },
    ]);
  });
});

describe('the index', () => {
  it('finds by title first, then by words on any page, and names the best page', async () => {
    const library = createLibrary(bootDevice());
    const pages = ['rent and a late fee', 'nothing', 'late rent'].map(tiny);
    const id = await addDocument(library, { title: 'Lease', pages });
    await addDocument(library, { title: 'Rent book', pages: [tiny('ledger')] });
    const index = new SearchIndex(library);
    expect(await titles(library, 'rent', index)).toEqual(['Rent book', 'Lease']);
    expect(await titles(library, 'rentx', index)).toEqual([]);
    expect(await titles(library, 'lease nothing fee', index)).toEqual(['Lease']);
    const [hit] = await search(library, 'late rent', index);
    const { pageOrder } = await library.details(id);
    expect(bestPages(hit.pages, ['late', 'rent'])).toMatchObject([
      { id: pageOrder[2], number: 3 },
      { id: pageOrder[0], number: 1 },
    ]);
  });

  it('puts the page with an amount itself before one that has it inside a larger amount', async () => {
    const library = createLibrary(bootDevice());
    await addDocument(library, { pages: ['change 14.20', 'cash 5.00', 'total 4.20'].map(tiny) });
    const [hit] = await search(library, '4.20');
    expect(bestPages(hit.pages, termsOf('4.20')).map(({ number }) => number)).toEqual([3, 1]);
  });

  it('outlasts a restart, and is made again when it is cut short', async () => {
    const device = bootDevice();
    const library = createLibrary(device);
    await addDocument(library, { title: 'Lease', pages: [tiny('Okonkwo')] });
    await search(library, '');
    const restarted = createLibrary(bootDevice(device.disk));
    await restarted.recover();
    const [path] = indexFiles(device);
    const whole = device.disk.files.get(path);
    device.disk.files.set(path, whole.slice(0, -9));
    expect(await titles(restarted, 'okon')).toEqual(['Lease']);
    expect(device.disk.files.get(path)).toEqual(whole);
  });

  it('forgets a word that is redacted', async () => {
    const library = createLibrary(bootDevice());
    const id = await addDocument(library, { title: 'Lease', pages: [tiny('Tenant Okonkwo')] });
    const index = new SearchIndex(library);
    expect(await titles(library, 'okonkwo', index)).toEqual(['Lease']);
    const corners = boxCorners(wordsOf('Tenant Okonkwo')[1].box);
    await library
      .open(id)
      .edit(({ pages }) =>
        pages[0].marks.push({ kind: 'redaction', id: 'r', pageId: pages[0].id, corners }),
      );
    expect(await titles(library, 'okonkwo', index)).toEqual([]);
    expect(await titles(library, 'tenant', index)).toEqual(['Lease']);
  });

  it('searches a locked document by title only, even while it is unlocked', async () => {
    const device = bootDevice();
    const library = createLibrary(device);
    const { seal } = await makeSeal({ ...device, engine: keyEngine }, 'abcd1');
    const id = await addDocument(library, { title: 'Lease', pages: [tiny('Okonkwo')] });
    const index = new SearchIndex(library);
    await search(library, '', index);
    library.holdKey(id, seal);
    await library.open(id).edit((draft) => (draft.seal = seal));
    expect(await titles(library, 'okonkwo', index)).toEqual([]);
    expect(await search(library, 'lease', index)).toMatchObject([{ pages: [] }]);
    expect(indexFiles(device)).toEqual([]);
  });

  it('is gone before the lock is recorded, wherever the app is killed', async () => {
    const { seal } = await makeSeal({ ...bootDevice(), engine: keyEngine }, 'abcd1');
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    const outcomes = new Set();
    for (let steps = 0, killed = true; killed; steps++) {
      const device = bootDevice();
      const library = createLibrary(device);
      const id = await addDocument(library, { pages: [tiny('Okonkwo')] });
      await search(library, '');
      expect(indexFiles(device)).toHaveLength(1);
      device.killAfter(steps);
      await Promise.allSettled([library.open(id).edit((draft) => (draft.seal = seal))]);
      killed = device.killed();
      const { locked } = await createLibrary(bootDevice(device.disk)).details(id);
      outcomes.add(locked);
      if (locked) expect(indexFiles(device)).toEqual([]);
    }
    expect(outcomes.size).toBe(2);
  });
});
