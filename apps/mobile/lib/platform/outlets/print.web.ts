import type { PageLayout } from '@flatleaf/engine/geometry/paper';

import { duringSystemScreen } from '../presence';
import { browserFileOf } from '../temporary/index.web';
import { LINGER_MS } from '../temporary/lifetime';
import type { Outcome, PrintableFile } from './types';

const ONLY_THE_SHEETS = `
  #sheets { display: none }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important }
    body > :not(#sheets) { display: none !important }
    #sheets { display: block }
    #sheets div { height: 100vh; contain: strict }
    #sheets div + div { break-before: page }
    #sheets img { position: absolute; left: 50%; top: 50%; translate: -50% -50%; object-fit: contain }
  }`;

/** The limits matter only in browsers that insist on margins of their own. */
function rulesOf(id: string, { page, picture, turn }: PageLayout): string {
  const across = `min(${picture.w}mm, ${100 * Math.max(1, picture.w / page.width)}vw)`;
  const down = `min(${picture.h}mm, ${100 * Math.max(1, picture.h / page.height)}vh)`;
  const [width, height] = turn === 0 ? [across, down] : [down, across];
  return `
    @page { size: ${page.width}mm ${page.height}mm; margin: 0 }
    #${id} img { width: ${width}; height: ${height}; rotate: ${turn}deg }`;
}

/** Prints from the app's own page, because mobile browsers cannot print a PDF or a frame. */
export async function printPictures(files: PrintableFile[]): Promise<Outcome> {
  const sheets = Object.assign(document.createElement('div'), { id: 'sheets' });
  const style = sheets.appendChild(document.createElement('style'));
  style.append(ONLY_THE_SHEETS);
  for (const [index, file] of files.entries()) {
    const sheet = Object.assign(document.createElement('div'), { id: `sheet${index}` });
    const image = sheets.appendChild(sheet).appendChild(new Image());
    if (file.layout) style.append(rulesOf(sheet.id, file.layout));
    const src = URL.createObjectURL(await browserFileOf(file));
    await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src }));
    URL.revokeObjectURL(src);
  }
  document.getElementById(sheets.id)?.remove();
  document.body.append(sheets);
  await duringSystemScreen(() => Promise.resolve(window.print()));

  // Android reports the end of printing before it has read the page, so wait for the user's return.
  const remove = (): void => sheets.remove();
  for (const event of ['pointerdown', 'keydown'])
    addEventListener(event, remove, { once: true, capture: true });
  setTimeout(remove, LINGER_MS);
  return 'handedOver';
}
