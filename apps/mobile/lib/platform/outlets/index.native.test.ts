import { Asset, getPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import { expect, test, vi } from 'vitest';

import { outlets } from './index.native';

vi.mock('expo-media-library', () => ({ Asset: { create: vi.fn() }, getPermissionsAsync: vi.fn() }));
vi.mock('expo-print', () => ({ printAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('react-native-share', () => ({ default: { open: vi.fn() } }));
vi.mock('../presence', () => ({ duringSystemScreen: (call) => call() }));
vi.mock('../temporary/index.native', () => ({ addressOf: ({ name }) => `file:///${name}` }));

const pdf = [{ name: 'a.pdf', type: 'application/pdf' }];
const jpegs = ['1.jpg', '2.jpg'].map((name) => ({ name, type: 'image/jpeg' }));

test('one file or many, they leave in one share', async () => {
  expect(await outlets.share(pdf)).toBe('handedOver');
  Share.open.mockResolvedValue({ success: false });
  expect(await outlets.share(jpegs)).toBe('cancelled');
  expect(shareAsync.mock.calls).toMatchObject([['file:///a.pdf', { mimeType: 'application/pdf' }]]);
  expect(Share.open.mock.calls).toMatchObject([[{ urls: ['file:///1.jpg', 'file:///2.jpg'] }]]);
});

test('dismissing the print dialog on iOS is no failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  expect(await outlets.print(pdf)).toBe('cancelled');
  printAsync.mockRejectedValueOnce(new Error('Printing job failed'));
  await expect(outlets.print(pdf)).rejects.toThrow('job failed');
});

test('pages go into the photo library in order', async () => {
  await outlets.save(jpegs);
  expect(Asset.create.mock.calls.flat()).toEqual(['file:///1.jpg', 'file:///2.jpg']);
});

test.each([true, false])(
  'photos are denied only when they cannot be asked for (%s)',
  async (canAskAgain) => {
    getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
    expect(await outlets.photoLibrary.isDenied()).toBe(!canAskAgain);
  },
);
