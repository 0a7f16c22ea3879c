import type { Engine } from '@flatleaf/engine/client/types';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import { createStore } from 'zustand/vanilla';

import type { FrameSource } from '../../platform/camera/types';
import { advanceShutter, disarmShutter, IDLE_SHUTTER } from './shutter';

/** The outline glides between frames, so more of them would only cost battery. */
const FRAME_GAP_MS = 50;
/** A camera drops a frame now and then, as when a call comes in. This many in a row is a fault. */
const MOST_DROPPED = 5;
const GAP_AFTER_DROP_MS = 400;

interface Watch {
  source: FrameSource;
  auto: boolean;
  signal: AbortSignal;
  /** Called at the moment of the shot. */
  onShot: (photo: Promise<Bytes>) => void;
}

/** Looks for the page in the camera's frames and takes the shot. It remembers the last page shot. */
export class Watcher {
  readonly shutter = createStore(() => IDLE_SHUTTER);
  private pressed = false;

  constructor(private readonly engine: Engine) {}

  /** The manual shutter. */
  press(): void {
    this.pressed = true;
  }

  /** Lets the page that was last shot be shot again. */
  rearm(): void {
    this.shutter.setState(IDLE_SHUTTER);
  }

  /** Rejects when the camera has stopped giving frames. */
  async watch(watch: Watch): Promise<void> {
    this.pressed = false;
    // Time spent away does not count as holding still.
    this.shutter.setState({ guidance: 'looking', countdown: 0, fire: false });
    let dropped = 0;
    while (!watch.signal.aborted) {
      let nextAt = performance.now() + FRAME_GAP_MS;
      try {
        await this.look(watch);
        dropped = 0;
      } catch (error) {
        if (++dropped === MOST_DROPPED && !watch.signal.aborted) throw error;
        nextAt += GAP_AFTER_DROP_MS;
      }
      await new Promise((resolve) => setTimeout(resolve, Math.max(0, nextAt - performance.now())));
    }
  }

  private async look({ source, auto, signal, onShot }: Watch): Promise<void> {
    const pressedBefore = this.pressed;
    const frame = await source.next();
    try {
      const input = { frame: frame.glimpse, ...this.shutter.getState().hint };
      const reading = await this.engine.run('watchFrame', input, { lane: 'live' });
      if (signal.aborted) return;

      const shutter = advanceShutter(this.shutter.getState(), reading, frame.takenAt);
      // A frame from just before the press will do only if the page was already still and sharp.
      const due =
        pressedBefore || (this.pressed && shutter.countdown > 0) || (auto && shutter.fire);
      this.shutter.setState(due ? disarmShutter(shutter) : shutter);
      if (!due) return;
      this.pressed = false;
      onShot(frame.photo());
    } finally {
      frame.release();
    }
  }
}
