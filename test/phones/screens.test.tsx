import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native/pure';
import * as FileSystem from 'expo-file-system';
import { Image } from 'expo-image';

import { createLibrary } from '../../apps/mobile/lib/features/documents/library';
import { install, launch, routeFiles, until } from './app';

// Jest's phone has its text at twice the usual size, which leaves the Library one column.

/** A text or label that each route shows only once its content is there. */
const LANDMARKS = {
  '/': /^Lease, 2 pages/,
  '/+not-found': /^Lease, 2 pages/,
  '/backup': 'Create backup',
  '/document/[id]': 'Page 1 of 2',
  '/document/[id]/add': 'Point the camera at a page',
  '/document/[id]/edit': 'Top left corner',
  '/document/[id]/fax': 'Preview of page 2',
  '/document/[id]/highlight': 'The page',
  '/document/[id]/protect': 'Repeat password',
  '/document/[id]/reorder': /^Page 2/,
  '/document/[id]/sign': 'The page',
  '/document/[id]/text': /rent is due/,
  '/faxes': 'No faxes yet',
  '/import': /^Lease, 2 pages/,
  '/languages': 'German',
  '/paywall': /€7\.00/,
  '/scan': 'Point the camera at a page',
  '/settings': 'Ask for this device’s face, finger or passcode',
  '/signatures': 'No signatures yet',
  '/trash': 'The Trash is empty',
};

const paths = routeFiles
  .filter((file) => !/_layout|\+native-intent/.test(file))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

it('knows what to look for on every route', () => {
  expect(Object.keys(LANDMARKS).sort()).toEqual([...paths].sort());
});

it.each(Object.entries(LANDMARKS))('opens %s', async (path, landmark) => {
  const services = await install({ premium: path !== '/paywall' });
  const pages = [{ text: 'The rent is due on Friday' }, { text: 'Signed by both parties' }];
  const id = await outside.addDocument(services.library, { title: 'Lease', pages });

  await launch(services, path.replace('[id]', id));

  const queries = [
    screen.queryAllByText,
    screen.queryAllByLabelText,
    screen.queryAllByDisplayValue,
  ];
  await until(() => expect(queries.some((query) => query(landmark).length > 0)).toBe(true));
});

it('shows every page after an update has moved the app’s folder', async () => {
  const { Directory, File, Paths } = FileSystem;
  const before = await install();
  const id = await outside.addDocument(before.library, { pages: 2 });

  const moved = new Directory(Paths.cache, 'after-the-update');
  moved.create();
  for (const entry of Paths.document.list()) await entry.move(moved);
  const lookUp = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  const device = { ...before };
  // The next start loads the adapter afresh, over the same disk.
  jest.doMock('expo-file-system', () => FileSystem);
  jest.isolateModules(() => {
    device.files = jest.requireActual('../../apps/mobile/lib/platform/files').files;
  });
  lookUp.mockRestore();

  await launch({ ...device, library: createLibrary(device) }, `/document/${id}`);
  const pictures = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
  // Two pages and their thumbnails.
  await until(() => expect(new Set(pictures()).size).toBe(4));
  expect(pictures().filter((uri) => !new File(uri).exists)).toEqual([]);
  expect(Paths.document.list()).toEqual([]);
});
