// Renders the app's icons from assets/mark.svg: `npx tsx dev/icons.ts`.
import sharp from 'sharp';

const ASSETS = 'apps/mobile/assets';
const BRAND = '#1D4ED8';

/** `corner` is the ground's radius as a share of the side; without one the ground is clear. */
async function render(name: string, side: number, scale: number, corner?: number): Promise<void> {
  const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">
    <rect width="100%" height="100%" rx="${side * (corner ?? 0)}" fill="${corner === undefined ? 'none' : BRAND}"/>
  </svg>`;
  const input = await sharp(`${ASSETS}/mark.svg`)
    .resize(Math.round(side * scale))
    .toBuffer();
  await sharp(Buffer.from(ground))
    .composite([{ input }])
    .png({ compressionLevel: 9 })
    .toFile(`${ASSETS}/${name}.png`);
}

await render('icon', 1024, 1, 0);
// Android may cut an adaptive icon to a circle of 61% of its side.
await render('adaptive-icon', 1024, 0.66);
await render('splash', 768, 1, 0.24);
await render('logo', 192, 1, 0.24);
