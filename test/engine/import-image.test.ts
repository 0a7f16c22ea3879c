import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { openEngine } from '../support/engine';

/** 128 by 64 pixels, the left half #d22. sharp cannot write this format. */
const HEIC =
  'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAT9tZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFjAAEAAAAAAAAAMQAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAv2lwcnAAAAChaXBjbwAAAHVodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAAAwAAAwAeoBAgQWW6kkprmwIAAAMAAgAAAwACECIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAIAAAABAAAAAEHBpeGkAAAAAAwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAoMAAAA5bWRhdAAAAC0oAa8TgOaocNP//VxR//AJnh+SnatJ5vZQB//s4lI/npef/lfclKx//rRfL8A=';

let session;
beforeAll(async () => void (session = await openEngine()));
afterAll(() => session.close());

const importImage = (file) => session.engine.run('importImage', { file: new Uint8Array(file) });
const pixels = (image) => image.removeAlpha().toColourspace('srgb').raw().toBuffer();

/** Three coloured quarters and a transparent one. */
const quarters = () =>
  sharp(
    Buffer.from(`<svg width="160" height="96"><path d="M0 0h80v48H0z" fill="#d22"/>
      <path d="M80 0h80v48H80z" fill="#2a4"/><path d="M0 48h80v48H0z" fill="#23c"/></svg>`),
  );
const photo = () => quarters().flatten({ background: 'white' });

async function difference(stored, expected) {
  const [a, b] = await Promise.all([pixels(sharp(stored.bytes)), pixels(expected)]);
  expect(a.length).toBe(b.length);
  return a.reduce((total, value, i) => total + Math.abs(value - b[i]), 0) / a.length;
}

describe('importing an image', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'sets Exif orientation %i upright and keeps no metadata',
    async (orientation) => {
      const shot = await photo()
        .withMetadata({ orientation })
        .withExifMerge({ IFD0: { Artist: 'SECRET' }, IFD3: { GPSMapDatum: 'SECRET' } })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SECRET</x:xmpmeta>')
        .jpeg()
        .toBuffer();
      const stored = await importImage(Buffer.concat([shot, Buffer.from('SECRET video')]));

      expect(stored.width).toBe(orientation < 5 ? 160 : 96);
      expect(await difference(stored, sharp(shot).autoOrient())).toBeLessThan(2);
      expect(Buffer.from(stored.bytes).toString('latin1')).not.toMatch(/SECRET|Exif/);
    },
  );

  it.each([false, true])(
    'loses nothing of an upright JPEG (progressive: %s)',
    async (progressive) => {
      const shot = await photo().withIccProfile('p3').jpeg({ progressive }).toBuffer();
      expect(await difference(await importImage(shot), sharp(shot))).toBe(0);
    },
  );

  it.each(['png', 'webp', 'avif', 'gif'])('flattens a transparent %s on white', async (format) => {
    const stored = await importImage(await quarters().toFormat(format).toBuffer());
    expect(await difference(stored, photo())).toBeLessThan(3);
  });

  it('decodes HEIC, and refuses one that is cut off', async () => {
    const file = Buffer.from(HEIC, 'base64');
    const stored = await importImage(file);
    const corner = (await pixels(sharp(stored.bytes))).subarray(0, 3);
    expect(stored).toMatchObject({ width: 128, height: 64 });
    expect([...corner]).toEqual([0xdd, 0x22, 0x22].map((level) => expect.closeTo(level, -1)));
    await expect(importImage(file.subarray(0, -9))).rejects.toMatchObject({
      code: 'image-damaged',
    });
  });

  it('shrinks a photo to what a canvas on iOS can hold', async () => {
    const stored = await importImage(await photo().resize(6000, 3600).jpeg().toBuffer());
    expect(stored).toMatchObject({ width: 5275, height: 3165 });
  });

  it.each(['jpeg', 'png', 'webp', 'avif'])('refuses a cut-off %s', async (format) => {
    const whole = await photo().toFormat(format).toBuffer();
    await expect(importImage(whole.subarray(0, -30))).rejects.toMatchObject({
      code: 'image-damaged',
    });
  });

  it('names the cause for empty, foreign and oversized files', async () => {
    const vast = await photo().png().toBuffer();
    vast.writeUInt32BE(16_000, 16);
    vast.writeUInt32BE(16_000, 20);
    vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
    const codeOf = (file) => importImage(file).catch(({ code }) => code);

    expect(await codeOf([])).toBe('file-empty');
    expect(await codeOf(Buffer.from('<html>Not found</html>'))).toBe('not-an-image');
    expect(await codeOf(vast)).toBe('image-too-many-pixels');
    const heavy = await session.page.evaluate(() =>
      window.engine.run('importImage', { file: new Uint8Array(100_000_001) }).catch((e) => e.code),
    );
    expect(heavy).toBe('image-too-large');
  });
});
