import { chromium, expect as expectInBrowser } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';

import { PHONE, serveWebBuild } from '../support/app';
import { contractPdf } from '../support/arriving-pdfs';
import { choosePdfs } from '../support/choose-file';
import { chromiumOptions } from '../support/chromium';

const PATIENCE_MS = 120_000;

test('the web build works by itself, and says what needs a store or a server', async () => {
  const site = await serveWebBuild('apps/mobile/dist');
  onTestFinished(site.close);
  const browser = await chromium.launch(chromiumOptions());
  onTestFinished(() => browser.close());

  const page = await browser.newPage({ ...PHONE, baseURL: site.url });
  page.setDefaultTimeout(PATIENCE_MS);
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on('console', (line) => /error|warning/.test(line.type()) && faults.push(line.text()));
  page.on('request', (request) => request.url().includes(site.url) || faults.push(request.url()));
  const shows = (text: string) =>
    expectInBrowser(page.getByText(text).first()).toBeVisible({ timeout: PATIENCE_MS });

  await page.goto('/');
  await shows('No documents yet. Tap Scan to start.');
  await choosePdfs(page, { 'Lease.pdf': await contractPdf(1) });
  await page.waitForURL(/\/document\//);
  const document = new URL(page.url()).pathname;
  await page.getByRole('button', { name: /^Fax/ }).click();
  await shows('Purchases are made in the Flatleaf phone app');

  await page.goto(`${document}/fax`);
  await shows('The fax server’s address is not set');
  await page.goto('/faxes');
  await shows('The fax server’s address is not set');
  await page.goto('/languages');
  await shows('The server’s address is not set');

  expect(faults).toEqual([]);
});
