import { test as base, expect, type Page } from '@playwright/test';

import { startBackend, type Backend } from '../../dev/backend/start';

interface Fixtures {
  /** Set it to run the real server, on a stand-in line, in place of the fake. */
  databaseUrl: string | undefined;
  backend: Backend;
  /** Push a pattern here for each console error or warning that the test brings about on purpose. */
  expectedInConsole: RegExp[];
}

const LOCAL = /^(blob:|data:|about:|(http|ws):\/\/(127\.0\.0\.1|localhost)[:/])/;

/** Each test has its own backend, and fails on a request that leaves loopback or a dirty console. */
export const test = base.extend<Fixtures>({
  databaseUrl: [undefined, { option: true }],
  async backend({ databaseUrl }, use) {
    const backend = await startBackend({ port: 0, databaseUrl });
    await use(backend);
    await backend.close();
  },
  expectedInConsole: [
    async ({ context, backend }, use) => {
      await context.addInitScript((url) => {
        if (!location.protocol.startsWith('http')) return;
        localStorage.setItem('dev.backendUrl', url);
        localStorage['dev.switches'] ??= JSON.stringify({ panel: false });
      }, backend.url);

      const [expected, logged, outside] = [[], [], []];
      context.on('request', (request) => LOCAL.test(request.url()) || outside.push(request.url()));
      context.on('weberror', (failure) => logged.push(failure.error().stack));
      context.on(
        'console',
        (line) => /error|warning/.test(line.type()) && logged.push(line.text()),
      );
      await use(expected);
      expect(outside, 'requests that left this machine').toEqual([]);
      expect(
        logged.filter((line) => !expected.some((pattern) => pattern.test(line))),
        'the console',
      ).toEqual([]);
    },
    { auto: true },
  ],
});

/** Sends the app to the background, or brings it back, as switching tabs does. */
export async function setHidden(page: Page, hidden: boolean) {
  await page.evaluate((value) => {
    Object.defineProperties(document, {
      hidden: { value, configurable: true },
      visibilityState: { value: value ? 'hidden' : 'visible', configurable: true },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}

export function button(page: Pick<Page, 'getByRole'>, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export { expect };
