import { expect, test } from 'vitest';

import { foldersOf, keptDocuments, trashedDocuments } from './browse';
import { fold } from './fold';
import { readPosition } from './position';

const documents = [
  { title: 'Bill 10', folder: 'taxes' },
  { title: 'Écoles', folder: 'Work' },
  { title: 'bill 9', folder: 'taxes' },
  { title: 'Zoo', folder: 'Ärzte' },
  { title: 'Bill' },
  { title: 'Gone first', folder: 'Old', deletedAt: '2027-02-01' },
  { title: 'Gone last', deletedAt: '2027-02-02' },
].map((fields, day) => ({
  id: `${day}`,
  updatedAt: `2027-01-1${day}`,
  deletedAt: null,
  folder: null,
  ...fields,
}));

const titles = (list) => list.map(({ title }) => title).join();

test('titles sort without regard to case or accents, and their numbers by value', () => {
  expect(titles(keptDocuments(documents, 'title'))).toBe('Bill,bill 9,Bill 10,Écoles,Zoo');
});

test('dates sort both ways, and the trash shows the last deleted first', () => {
  expect(titles(keptDocuments(documents, 'newest'))).toBe('Bill,Zoo,bill 9,Écoles,Bill 10');
  expect(titles(keptDocuments(documents, 'oldest'))).toBe('Bill 10,Écoles,bill 9,Zoo,Bill');
  expect(titles(trashedDocuments(documents))).toBe('Gone last,Gone first');
});

test('a folder is listed once, and not for documents in the trash', () => {
  expect(foldersOf(documents)).toEqual(['Ärzte', 'taxes', 'Work']);
});

test.each([
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['İSTANBUL ışık', 'istanbul isik'],
  ['ΟΔΌΣ', 'οδος'],
  ['Søren', 'soren'],
  ['ＰＤＦ', 'pdf'],
])('%s is found by typing %s', (written, typed) => {
  expect(fold(written)).toBe(fold(typed));
});

test('a position is read as people type it, and anything else is refused', () => {
  for (const typed of ['3', ' 03 ', '3.', '３']) expect(readPosition(typed, 3)).toBe(3);
  for (const typed of ['', '0', '4', '-1', '1.5', '1,2', '0x2', '1e0', 'two'])
    expect(readPosition(typed, 3)).toBeNull();
});
