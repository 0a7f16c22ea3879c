// The part named `zip`, which loads on first use.
import {
  configure,
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-custom.js';

import type { ArchiveReading, ArchiveWriting, Exchange } from '../model/archive';
import type { Bytes } from '../model/bytes';
import type { RangedFile } from '../model/intake';

configure({ useWebWorkers: false });

/** Headers are tiny, so the file is read and written in blocks, to save trips to the app. */
const BLOCK_BYTES = 1024 * 1024;

/** Above any file that the app stores, and small enough to hold in memory. */
const ENTRY_BYTES = 150_000_000;

async function serve<Request, Reply>(
  exchange: Exchange<Request, Reply>,
  handle: (request: Request) => Promise<Reply>,
): Promise<void> {
  let request = await exchange();
  while (request) request = await exchange({ reply: await handle(request) });
}

class BlockReader extends Reader<RangedFile> {
  private block = { offset: 0, bytes: new Uint8Array() };

  constructor(private readonly file: RangedFile) {
    super(file);
    this.size = file.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    let { block } = this;
    if (offset < block.offset || offset + length > block.offset + block.bytes.length) {
      const ahead = Math.min(Math.max(length, BLOCK_BYTES), this.size - offset);
      if (offset < 0 || ahead <= 0) return new Uint8Array();
      this.block = block = { offset, bytes: await this.file.read({ offset, length: ahead }) };
    }
    return block.bytes.slice(offset - block.offset, offset - block.offset + length);
  }
}

export async function writeArchive({ exchange, write }: ArchiveWriting): Promise<void> {
  let block = new Uint8Array(BLOCK_BYTES);
  let filled = 0;
  const sink = new WritableStream<Bytes>({
    async write(bytes) {
      if (filled + bytes.length > block.length) {
        await write(block.slice(0, filled));
        block = new Uint8Array(Math.max(BLOCK_BYTES, bytes.length));
        filled = 0;
      }
      block.set(bytes, filled);
      filled += bytes.length;
    },
    close: () => write(block.slice(0, filled)),
  });
  const zip = new ZipWriter(sink);
  await serve(exchange, async ({ name, bytes }) => {
    // Pictures and encrypted files do not compress.
    await zip.add(name, new Uint8ArrayReader(bytes), name.endsWith('.json') ? {} : { level: 0 });
    return null;
  });
  await zip.close();
}

export async function readArchive({ onOpen, exchange, ...file }: ArchiveReading): Promise<void> {
  const all = await new ZipReader(new BlockReader(file), { checkCrc32: true }).getEntries();
  const files = new Map(
    all.filter((entry) => !entry.directory).map((entry) => [entry.filename, entry]),
  );
  await onOpen([...files].map(([name, entry]) => ({ name, size: entry.uncompressedSize })));
  await serve(exchange, async ({ name, keep }) => {
    const entry = files.get(name);
    if (!entry || entry.uncompressedSize > ENTRY_BYTES) throw new Error(`${name} cannot be read.`);
    if (keep) return entry.getData<Bytes>(new Uint8ArrayWriter());
    await entry.getData(new WritableStream());
    return new Uint8Array();
  });
}
