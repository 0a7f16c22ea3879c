import { afterEach, describe, expect, it, vi } from 'vitest';

import { createEngine } from './engine';

function setUp() {
  const workers = [];
  const engine = createEngine({
    loadPart: async () => new Uint8Array([7]),
    spawn(listener) {
      const worker = { ...listener, inbox: [], stopped: false };
      workers.push(worker);
      return { send: (message) => worker.inbox.push(message), stop: () => (worker.stopped = true) };
    },
  });
  const started = () => workers.map(({ inbox }) => inbox.map(({ input }) => input?.n));
  return { engine, workers, started };
}

afterEach(() => vi.useRealTimers());

describe('the engine client', () => {
  it('runs two long jobs at once, and foreground jobs before background ones', () => {
    const { engine, workers, started } = setUp();
    engine.run('job', { n: 1 });
    engine.run('job', { n: 2 });
    engine.run('job', { n: 3 }, { lane: 'background' });
    engine.run('job', { n: 4 });
    workers[0].onMessage({ type: 'done' });
    workers[1].onMessage({ type: 'done' });
    expect(started()).toEqual([
      [1, 4],
      [2, 3],
    ]);
  });

  it('gives live frames their own worker and drops the stale ones', async () => {
    const { engine, workers, started } = setUp();
    engine.run('job', { n: 1 });
    engine.run('job', { n: 2 });
    const [, stale] = [3, 4, 5].map((n) => engine.run('frame', { n }, { lane: 'live' }));
    await expect(stale).rejects.toMatchObject({ code: 'cancelled' });
    workers[2].onMessage({ type: 'done' });
    expect(started()).toEqual([[1], [2], [3, 5]]);
  });

  it('runs a job again when its worker dies, but only once', async () => {
    const { engine, workers, started } = setUp();
    const result = engine.run('job', { n: 1 });
    workers[0].onDeath();
    workers[1].onDeath();
    await expect(result).rejects.toMatchObject({ code: 'crashed' });
    expect(started()).toEqual([[1], [1]]);
  });

  it('rejects a cancelled job at once and ends a worker that runs on', async () => {
    vi.useFakeTimers();
    const { engine, workers } = setUp();
    const cancel = new AbortController();
    const result = engine.run('job', {}, { signal: cancel.signal });
    cancel.abort();
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(workers[0].stopped).toBe(false);
    vi.runAllTimers();
    expect(workers[0].stopped).toBe(true);
  });

  it("answers a job's callbacks, and fails with the very error that one throws", async () => {
    const { engine, workers } = setUp();
    const full = new RangeError('full');
    const result = engine.run('job', { double: (n) => n * 2, write: () => Promise.reject(full) });
    workers[0].onMessage({ type: 'question', question: 1, callback: 'double', argument: 21 });
    workers[0].onMessage({ type: 'question', question: 2, callback: 'write' });
    await expect(result).rejects.toBe(full);
    expect(workers[0].inbox).toMatchObject([
      { type: 'start', input: {}, callbacks: ['double', 'write'] },
      { type: 'answer', question: 1, value: 42 },
      { type: 'refusal', question: 2 },
    ]);
  });
});
