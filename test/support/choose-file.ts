import type { FileChooser, Page } from '@playwright/test';

/** Presses the button that opens the file picker, and picks. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const opening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).first().click();
  await (await opening).setFiles(files);
}

export function choosePdfs(page: Page, pdfs: Record<string, Buffer>): Promise<void> {
  const files = Object.entries(pdfs).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'application/pdf',
  }));
  return chooseFiles(page, 'Import PDF', files);
}
