import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CHUNK_BYTES, Wire } from './wire';

function joinedEnds() {
  const underWay = [];
  const heard = [];
  const ends = [0, 1].map(
    (side) =>
      new Wire({
        // Frames pass through UTF-8, as they do through the native bridge.
        post: (frame) => underWay.push({ to: 1 - side, frame: Buffer.from(frame).toString() }),
        onMessage: (channel, message) => heard.push([channel, message]),
        onClose: (channel) => heard.push([channel, 'closed']),
      }),
  );
  for (const end of ends) end.connect();
  function deliver() {
    for (const { to, frame } of underWay) ends[to].receive(frame);
    return heard;
  }
  return { sender: ends[0], underWay, deliver };
}

describe('the wire to the web view', () => {
  it('delivers any mix of text, numbers and bytes unchanged and in order', () => {
    const leaf = fc.oneof(
      fc.uint8Array(),
      fc.string({ unit: 'binary' }),
      fc.constantFrom(null, true, 0.25, Infinity, NaN),
    );
    const messages = fc.array(fc.record({ one: leaf, many: fc.array(fc.record({ leaf })) }));
    fc.assert(
      fc.property(messages, (sent) => {
        const { sender, deliver } = joinedEnds();
        for (const message of sent) sender.send('a', message);
        expect(deliver()).toEqual(sent.map((message) => ['a', message]));
      }),
      { seed: 1 },
    );
  });

  it('joins what it had to split, even in the middle of a character', () => {
    const { sender, deliver } = joinedEnds();
    const bytes = Uint8Array.from({ length: 2 * CHUNK_BYTES + 8 }, (_, i) => i % 251).subarray(7);
    const text = 'a😀'.repeat(40_000);
    sender.send('a', { bytes, text });
    const [[, message]] = deliver();
    expect(Buffer.compare(message.bytes, bytes)).toBe(0);
    expect(message.text).toBe(text);
  });

  it('sends a large message a little at a time, and lets another channel pass it', () => {
    const { sender, underWay, deliver } = joinedEnds();
    sender.send('photo', { bytes: new Uint8Array(20 * CHUNK_BYTES) });
    sender.send('live', {});
    expect(underWay).toHaveLength(4);
    expect(deliver().map(([channel]) => channel)).toEqual(['live', 'photo']);
  });

  it('drops the rest of a message when its channel closes', () => {
    const { sender, deliver } = joinedEnds();
    sender.send('a', { bytes: new Uint8Array(20 * CHUNK_BYTES) });
    sender.close('a');
    expect(deliver()).toEqual([['a', 'closed']]);
  });
});
