import type { Bytes } from '../model/bytes';

/** Small enough that Hermes handles a frame between two screen refreshes. */
export const CHUNK_BYTES = 192 * 1024;
const CHUNK_CHARACTERS = 32 * 1024;

/** How many frames of one channel may be on their way. More would flood the other side's thread. */
const WINDOW = 3;

/** A multiple of 3, so that the pieces of base64 join, and within every engine's argument limit. */
const BASE64_STEP = 24 * 1024;

type Piece =
  | { kind: 'bytes'; index: number; size: number; offset: number; base64: string }
  | { kind: 'json'; text: string; last: boolean };

type Frame = { channel: string } & (Piece | { kind: 'received' } | { kind: 'closed' });

/** What stands in a message's JSON for a value that JSON cannot hold. */
interface Placeholder {
  $bytes?: number;
  $number?: string;
}

interface Channel {
  outgoing: Iterator<Piece, void>[];
  inFlight: number;
  json: string;
  buffers: Bytes[];
}

/** Hermes has no JIT, so the work is left to its built-in functions. */
export function toBase64(bytes: Uint8Array): string {
  let base64 = '';
  for (let at = 0; at < bytes.length; at += BASE64_STEP) {
    const codes = bytes.subarray(at, at + BASE64_STEP);
    base64 += btoa(Reflect.apply(String.fromCharCode, null, codes) as string);
  }
  return base64;
}

function writeBase64(base64: string, target: Bytes): void {
  const binary = atob(base64);
  for (let i = 0, end = binary.length; i < end; i++) target[i] = binary.charCodeAt(i);
}

function* piecesOf(json: string, buffers: Uint8Array[]): Generator<Piece, void> {
  for (const [index, bytes] of buffers.entries()) {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const base64 = toBase64(bytes.subarray(offset, offset + CHUNK_BYTES));
      yield { kind: 'bytes', index, size: bytes.length, offset, base64 };
    }
  }
  for (let at = 0; at < json.length; at += CHUNK_CHARACTERS) {
    const end = at + CHUNK_CHARACTERS;
    yield { kind: 'json', text: json.slice(at, end), last: end >= json.length };
  }
}

function takeApart(message: object): Iterator<Piece, void> {
  const buffers: Uint8Array[] = [];
  const json = JSON.stringify(message, (_, value: unknown) => {
    if (value instanceof Uint8Array) return { $bytes: buffers.push(value) - 1 };
    if (typeof value === 'number' && !Number.isFinite(value)) return { $number: String(value) };
    return value;
  });
  return piecesOf(json, buffers);
}

function putTogether({ json, buffers }: Channel): unknown {
  return JSON.parse(json, (_, value: Placeholder | null) => {
    if (value?.$bytes !== undefined) return buffers[value.$bytes] ?? new Uint8Array();
    return value?.$number === undefined ? value : Number(value.$number);
  });
}

export interface WireEnd {
  post: (frame: string) => void;
  onMessage: (channel: string, message: unknown) => void;
  /** The other end has closed a channel. */
  onClose: (channel: string) => void;
}

/**
 * One end of the link between the app and its web view, which carries only strings. Messages cross
 * in bounded frames and in order within a channel, and no channel waits for another.
 */
export class Wire {
  private readonly channels = new Map<string, Channel>();
  private readonly closed = new Set<string>();
  private connected = false;

  constructor(private readonly end: WireEnd) {}

  get isConnected(): boolean {
    return this.connected;
  }

  /** Messages wait until this says that the other end is listening. */
  connect(): void {
    this.connected = true;
    for (const [name, channel] of this.channels) this.flush(name, channel);
  }

  send(name: string, message: object): void {
    if (this.closed.has(name)) return;
    const channel = this.open(name);
    channel.outgoing.push(takeApart(message));
    this.flush(name, channel);
  }

  /** Drops what a channel has yet to send or deliver, for good. */
  close(name: string): void {
    this.forget(name);
    if (this.connected) this.post({ channel: name, kind: 'closed' });
  }

  receive(text: string): void {
    const frame = JSON.parse(text) as Frame;
    const name = frame.channel;
    if (this.closed.has(name)) return;
    if (frame.kind === 'closed') {
      this.forget(name);
      return this.end.onClose(name);
    }
    const channel = this.open(name);
    if (frame.kind === 'received') {
      channel.inFlight--;
      return this.flush(name, channel);
    }
    this.post({ channel: name, kind: 'received' });
    if (frame.kind === 'bytes') {
      const buffer = (channel.buffers[frame.index] ??= new Uint8Array(frame.size));
      return writeBase64(frame.base64, buffer.subarray(frame.offset));
    }
    channel.json += frame.text;
    if (!frame.last) return;
    const message = putTogether(channel);
    Object.assign(channel, { json: '', buffers: [] });
    this.end.onMessage(name, message);
  }

  private open(name: string): Channel {
    const channel = this.channels.get(name) ?? { outgoing: [], inFlight: 0, json: '', buffers: [] };
    this.channels.set(name, channel);
    return channel;
  }

  private forget(name: string): void {
    this.channels.delete(name);
    this.closed.add(name);
  }

  private flush(name: string, channel: Channel): void {
    while (this.connected && channel.inFlight < WINDOW && channel.outgoing.length > 0) {
      const piece = channel.outgoing[0].next();
      if (piece.done) {
        channel.outgoing.shift();
      } else {
        channel.inFlight++;
        this.post({ channel: name, ...piece.value });
      }
    }
  }

  private post(frame: Frame): void {
    this.end.post(JSON.stringify(frame));
  }
}
