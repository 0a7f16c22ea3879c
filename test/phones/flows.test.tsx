import { describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native/pure';
import { Directory, Paths } from 'expo-file-system';
import { AccessibilityInfo, Platform } from 'react-native';

import { redirectSystemPath } from '../../apps/mobile/app/+native-intent';
import { install, launch, see, shows, tap, type, until } from './app';
import { setOnline } from './native/network';
import { phone } from './native/phone';
import { pressAndroidBack, setAppState } from './native/system';

const PASSWORD = 'abcd1';

async function openLease({ password = undefined } = {}) {
  const services = await install({ premium: true });
  const lease = { title: 'Müller & Co, lease', pages: 2, password };
  const id = await outside.addDocument(services.library, lease);
  await launch(services, `/document/${id}`);
  return id;
}

/** Turns biometrics on for a locked document, then opens it in the app's next run. */
async function reopenWithSensor(sensor: typeof phone.sensor) {
  const id = await openLease({ password: PASSWORD });
  await unlock();
  await tap(/^Protect/);
  await tap(/^Biometric unlock/, 'switch');
  await until(() => screen.getByRole('switch', { checked: true }));
  await screen.unmountAsync();

  Object.assign(phone, { sensor, prompts: 0 });
  await launch(await install(), `/document/${id}`);
}

async function unlock(password = PASSWORD) {
  await type('Password', password);
  await tap('Unlock');
}

async function exportBy(outlet: string, format = 'PDF') {
  await tap('Share');
  await tap(format, 'radio');
  await tap(outlet);
}

const sheetIsClosed = () => until(() => expect(shows('Export')).toBe(false));
const namesOf = (files) => files.map(({ name }) => name);
const JPEGS = ['Müller & Co, lease 01.jpg', 'Müller & Co, lease 02.jpg'];

describe('scanning', () => {
  it('shoots a sheet by itself, crops it to the paper and leaves no picture behind', async () => {
    const services = await install();
    const photo = outside.deskPhoto({ width: 900, height: 1200 });
    phone.scene = photo;
    await launch(services, '/');

    await tap('Scan');
    await tap('Keep page');
    await see('1 page');
    const say = AccessibilityInfo.announceForAccessibilityWithOptions;
    await until(() => expect(say).toHaveBeenCalledWith('1 page', { queue: true }));
    await tap('Done');
    await see('Page 1 of 1');

    const [{ id }] = (await services.library.list()).documents;
    const [{ corners }] = (await services.library.open(id).load()).pages;
    for (const [i, { x, y }] of corners.entries())
      expect(Math.hypot(x - photo.corners[i].x, y - photo.corners[i].y)).toBeLessThan(0.02);
    await until(() => expect(phone.bitmaps.size).toBe(0));
    await until(() => expect(new Directory(Paths.cache, 'ImageManipulator').list()).toEqual([]));
  });

  it('explains a denied camera, and still takes a picked photo', async () => {
    phone.allows.camera = false;
    await launch(await install(), '/scan');

    await see('Camera access is off');
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy();

    phone.picked = [
      { name: 'IMG_0001.jpg', bytes: outside.deskPhoto({ width: 600, height: 800 }).bytes },
    ];
    await tap('Import from photos');
    await tap('Keep page');
    await see('1 page');
    expect(phone.asked).toEqual(['camera']);
    await until(() => expect(new Directory(Paths.cache, 'ImagePicker').list()).toEqual([]));
  });
});

describe('exporting', () => {
  it('shares a PDF, which another phone can take in as a document', async () => {
    await openLease();
    await exportBy('Share');
    await sheetIsClosed();

    expect(namesOf(phone.shared)).toEqual(['Müller & Co, lease.pdf']);
    expect((await outside.openPdf(phone.shared[0].bytes.slice())).pages).toHaveLength(2);

    await screen.unmountAsync();
    phone.received = [{ ...phone.shared[0], name: 'Arrived.pdf' }];
    await launch(await install(), redirectSystemPath({ path: 'flatleaf://expo-sharing' }));
    await see('Page 1 of 2');
    await see('Arrived');
    expect(phone.received).toEqual([]);
  });

  it('shares several JPEGs at once', async () => {
    await openLease();
    await exportBy('Share', 'JPEG');
    await sheetIsClosed();
    expect(namesOf(phone.shared)).toEqual(JPEGS);
  });

  it('saves a JPEG of each page to the photos', async () => {
    await openLease();
    await exportBy('Save to photos');
    await see('Saved 2 pages to your photos');

    expect(namesOf(phone.photos)).toEqual(JPEGS);
    const picture = await outside.sharp(phone.photos[0].bytes).metadata();
    expect(picture).toMatchObject({ format: 'jpeg', height: 1200 });
  });

  it('turns Save to photos off, with the reason, once it is refused', async () => {
    phone.allows.photos = false;
    await openLease();
    await exportBy('Save to photos');

    await see(/^Save to photos is off because/);
    expect(screen.getByRole('button', { name: 'Save to photos', disabled: true })).toBeTruthy();
    expect(phone.photos).toEqual([]);
  });

  it('prints a locked document without a password, and leaves it open', async () => {
    await openLease({ password: PASSWORD });
    await unlock();
    await exportBy('Print');
    await tap('Continue');

    await until(() => expect(phone.printed).toHaveLength(1));
    await sheetIsClosed();
    expect((await outside.openPdf(phone.printed[0].bytes)).pages).toHaveLength(2);
    await see('Page 1 of 2');
  });

  if (Platform.OS === 'ios') {
    it('takes a dismissed print dialog as no failure, and reports a failed job', async () => {
      phone.printFailure = 'ERR_PRINT_INCOMPLETE';
      await openLease();
      await exportBy('Print');

      await until(() => expect(phone.printFailure).toBeNull());
      await until(() => screen.getByRole('button', { name: 'Print', disabled: false }));
      expect(shows(/did not complete|went wrong/)).toBe(false);

      phone.printFailure = 'ERR_PRINTING_JOB_FAILED';
      await tap('Print');
      await see(/did not complete/);
    });
  } else {
    it('closes the sheet on Back, and stays in the document', async () => {
      await openLease();
      await tap('Share');
      await see('Export');

      act(pressAndroidBack);
      await sheetIsClosed();
      await see('Page 1 of 2');
    });
  }
});

describe('unlocking', () => {
  it('takes the password, and asks again after the app has been left', async () => {
    await openLease({ password: PASSWORD });
    await unlock('wrong');
    await see(/^Wrong password/);
    await unlock();
    await see('Page 1 of 2');
    expect(phone.hiddenFromSwitcher).toBe(true);

    act(() => setAppState('background'));
    act(() => setAppState('active'));
    await see('Enter its password to open it.');
    expect(shows('Page 1 of 2')).toBe(false);
  });

  it('opens by biometrics alone', async () => {
    await reopenWithSensor('match');
    await see('Page 1 of 2');
    expect(phone.prompts).toBe(1);
  });

  it.each([
    ['cancelled', []],
    ['interrupted', []],
    ['lockedOut', ['Biometrics are unavailable after too many tries. Use the password.']],
  ] as const)('falls back to the password when the sensor is %s', async (sensor, notes) => {
    await reopenWithSensor(sensor);

    await until(() => expect(phone.prompts).toBe(1));
    await until(() => screen.getByRole('button', { name: 'Use biometrics', disabled: false }));
    const banners = () => screen.UNSAFE_queryAllByProps({ tone: 'warning', variant: 'label' });
    await until(() => expect(banners().map(({ props }) => props.children)).toEqual(notes));
    await unlock();
    await see('Page 1 of 2');
  });
});

describe('the app lock', () => {
  it('shows nothing until the owner is confirmed, and shuts when the app is left', async () => {
    const services = await install();
    await outside.addDocument(services.library, { title: 'Lease' });
    await services.preferences.update((now) => ({ ...now, appLock: true }));
    phone.sensor = 'cancelled';
    await launch(services, '/');

    await until(() => expect(phone.prompts).toBe(1));
    expect(shows('Lease')).toBe(false);
    phone.sensor = 'match';
    await tap('Unlock');
    await see('Lease');
    expect(phone.hiddenFromSwitcher).toBe(true);

    phone.sensor = 'lockedOut';
    act(() => setAppState('background'));
    expect(shows('Lease')).toBe(false);
    act(() => setAppState('active'));
    await see(/^Too many tries/);
    expect(phone.prompts).toBe(3);
  });
});

describe('faxing', () => {
  it('waits while the phone is offline, then uploads and reports the delivery', async () => {
    phone.online = false;
    await openLease();
    await tap(/^Fax/);
    await type('Fax number', '202 555 0100');
    await tap(/^Send/);
    await tap('Send fax');
    await see(/Waiting for a connection/);

    act(() => setOnline(true));
    await see(/^(Sending|Delivered)$/);
    act(() => setAppState('active'));
    await see('Delivered');

    const [{ serverJobId, toNumber }, ...others] = await outside.receivedFaxes();
    expect([toNumber, others.length]).toEqual(['+12025550100', 0]);
    expect((await outside.openPdf(await outside.receivedPdf(serverJobId))).pages).toHaveLength(2);
  });
});
