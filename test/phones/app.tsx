import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { format } from 'node:util';

import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { Paths } from 'expo-file-system';
import { ExpoRoot } from 'expo-router';

import { Foundation } from '../../apps/mobile/components/shell/Foundation';
import { createServices } from '../../apps/mobile/createServices';
import type { Services } from '../../apps/mobile/lib/features/services';
import { createStoreBilling } from '../../apps/mobile/lib/platform/billing';
import { PRODUCT_IDS } from '../../apps/mobile/lib/platform/billing/products';
import { biometrics } from '../../apps/mobile/lib/platform/biometrics';
import { camera } from '../../apps/mobile/lib/platform/camera';
import { phone, resetPhone } from './native/phone';
import { setAppState } from './native/system';
import { webViewsClosed } from './native/webview';

const APP_FOLDER = join(__dirname, '../../apps/mobile/app');
const SCREEN = { x: 0, y: 0, width: 390, height: 640 };

/** Under Jest, Reanimated has no sensors and no native views. The last is the router's drawer. */
const HARMLESS =
  /Sensor is not available|animatedRef is not initialized|InteractionManager has been deprecated/;

const complaints: string[] = [];
for (const level of ['warn', 'error'] as const) {
  console[level] = (...parts) => complaints.push(format(...parts).slice(0, 1000));
}

export const routeFiles = readdirSync(APP_FOLDER, { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => `./${file}`);

/** What Metro makes of `require.context`. */
const routes = Object.assign((file: string) => jest.requireActual(join(APP_FOLDER, file)), {
  keys: () => routeFiles,
});
// Loaded here, so that compiling them does not count against the first test's time.
routeFiles.forEach(routes);

// The app runs by the real clock, as on a phone, and the tests wait for it.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

beforeEach(async () => {
  resetPhone();
  setAppState('active');
  await AsyncStorage.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

afterEach(async () => {
  await cleanupAsync();
  await webViewsClosed();
  expect(complaints.splice(0).filter((line) => !HARMLESS.test(line))).toEqual([]);
});

/** The services of the release entry, on a phone with nothing in it. */
export async function install({ premium = false } = {}): Promise<Services> {
  if (premium) phone.ownedProducts.push(PRODUCT_IDS.lifetime);
  const { serverUrl } = outside;
  const services = createServices({ billing: createStoreBilling(), biometrics, camera, serverUrl });
  await services.membership.refresh();
  await services.preferences.update((now) => ({
    ...now,
    autoRecognise: false,
    defaultQuality: 'low',
  }));
  return services;
}

export async function launch(services: Services, location: string) {
  await renderAsync(
    <Foundation services={services}>
      <ExpoRoot context={routes} location={location} />
    </Foundation>,
  );
}

const laidOut = new WeakSet();

/** Jest has no layout, so every view that asks is told that it fills the screen. */
function layOut() {
  const views = screen.UNSAFE_root.findAll(
    (view) => typeof view.type === 'string' && view.props.onLayout && !laidOut.has(view),
  );
  act(() => {
    for (const view of views) {
      laidOut.add(view);
      view.props.onLayout({ nativeEvent: { layout: SCREEN }, persist() {} });
    }
  });
}

/** Waits until `check` no longer throws. A failure tells what the screen said. */
export function until<Result>(check: () => Result): Promise<Result> {
  const options = { timeout: 120_000, interval: 150 };
  return waitFor(() => (layOut(), check()), options).catch(({ message }) => {
    const texts = screen.queryAllByText(/\w/).map(({ children }) => children.join(''));
    throw new Error(`${message.split('\n\n<')[0]}\n\nOn the screen: ${texts.join(' | ')}`);
  });
}

// Queries that throw, and matchers given an element, would print the whole tree at every try.
export const shows = (text: string | RegExp) => screen.queryAllByText(text).length > 0;

/** Of several, it takes the last, which is the one in front. */
function find<Found>(name: string | RegExp, query: () => Found[]): Promise<Found> {
  return until(() => {
    const found = query().at(-1);
    if (!found) throw new Error(`${name} is not on the screen.`);
    return found;
  });
}

export const see = (text: string | RegExp) => find(text, () => screen.queryAllByText(text));

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await find(name, () => screen.queryAllByRole(role, { name, disabled: false })));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await find(label, () => screen.queryAllByLabelText(label)), text);
}
