import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { receivedFaxes, receivedPdf, setFaxSwitches } from '../../dev/backend/controls';
import { startBackend } from '../../dev/backend/start';
import { chromiumOptions } from '../support/chromium';
import { addDocument } from '../support/documents';
import { openPdf } from '../support/pdf';
import { deskPhoto } from '../support/photos';

declare global {
  const outside: Awaited<ReturnType<typeof openOutside>>;
}

/** What surrounds the app on a phone: a web engine, image codecs, paper, and a server to call. */
export async function openOutside() {
  const [browser, backend] = await Promise.all([
    chromium.launch(chromiumOptions()),
    startBackend({ port: 0 }),
  ]);
  const context = await browser.newContext({ viewport: { width: 1, height: 1 } });
  await setFaxSwitches(backend.url, { sendingMs: 0 });

  /** A Chromium page plays the web view. Only strings pass, as on a phone. */
  async function openWebView({ html, baseUrl }, onMessage: (text: string) => void) {
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    session.on('Runtime.bindingCalled', ({ payload }) => onMessage(payload));
    await session.send('Runtime.enable');
    await session.send('Runtime.addBinding', { name: 'tellApp' });
    await page.addInitScript(
      'window.ReactNativeWebView = { postMessage: (text) => tellApp(text) }',
    );
    await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: html }));
    await page.goto(baseUrl);
    return {
      inject: (expression: string) => session.send('Runtime.evaluate', { expression }),
      close: () => page.close(),
    };
  }

  return {
    addDocument,
    deskPhoto,
    fetch,
    openPdf,
    openWebView,
    sharp,
    serverUrl: backend.url,
    receivedFaxes: () => receivedFaxes(backend.url),
    receivedPdf: (serverJobId: string) => receivedPdf(backend.url, serverJobId),
    close: () => Promise.all([browser.close(), backend.close()]),
  };
}
