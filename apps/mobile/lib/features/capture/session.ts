import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import type { Bytes, EncodedImage } from '@flatleaf/engine/model/bytes';
import { EngineError } from '@flatleaf/engine/model/failure';
import { IMPORT_LIMITS } from '@flatleaf/engine/model/intake';
import { CARD_SHEET } from '@flatleaf/engine/model/pdf';
import type { Quad, Rotation } from '@flatleaf/engine/model/plane';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Album, PhotoFile } from '../../platform/album/types';
import { StorageFullError } from '../../platform/files/types';
import { appendPage, filterChoiceOf, filteringOf, type FilterChoice } from '../documents/page';
import type { Door } from '../documents/types';
import { explain } from '../explain';
import type { Services } from '../services';
import { filterAll, type Side, type Verdict } from './adjust';
import { foldTurn } from './outline';
import { makeProof, uprightTurnOf } from './proof';
import type { PageQueue } from './queue';
import { Tray, type Destination, type PageWriter } from './tray';

export type ScanMode = 'single' | 'batch' | 'card';

/** A photo that is in Crop/adjust, and not stored yet. */
export interface Review {
  original: EncodedImage;
  side: Side;
  /** Worked out while the user looks at the outline. */
  upright: Promise<Rotation>;
  close: () => void;
}

export interface RefusedPhoto {
  name: string;
  reason: string;
}

interface SessionState {
  mode: ScanMode;
  filter: FilterChoice;
  review: Review | 'opening' | null;
  /** The front of an ID card, which waits for its back. */
  front: { original: EncodedImage; corners: Promise<Quad> } | null;
  importing: { number: number; total: number } | null;
}

interface SessionParts extends Pick<Services, 'library' | 'engine'> {
  queue: PageQueue;
  album: Pick<Album, 'read'>;
}

/** One visit to the camera: takes each shot or imported photo on its way to being a page. */
export class ScanSession {
  readonly state: StoreApi<SessionState>;
  readonly tray: Tray;
  private stopped = false;

  constructor(
    private readonly parts: SessionParts,
    readonly destination: Destination,
    filter: FilterChoice,
  ) {
    const { retake } = destination;
    this.tray = new Tray(parts.library, parts.queue, destination);
    this.state = createStore<SessionState>(() => ({
      mode: retake?.back ? 'card' : 'single',
      filter: retake ? filterChoiceOf(retake) : filter,
      review: null,
      front: null,
      importing: null,
    }));
  }

  /** Resolves when the photo has been stored or turned down. */
  shoot(photo: Promise<Bytes>): Promise<void> {
    this.stopped = false;
    return this.admit(photo, this.tray.holdOpen());
  }

  /** One at a time, so that only one is in memory. Returns those that could not come in. */
  async importPhotos(photos: PhotoFile[]): Promise<RefusedPhoto[]> {
    const held = this.tray.holdOpen();
    const refused: RefusedPhoto[] = [];
    this.stopped = false;
    try {
      for (const [index, photo] of photos.entries()) {
        if (this.stopped) break;
        this.state.setState({ importing: { number: index + 1, total: photos.length } });
        try {
          if (photo.size > IMPORT_LIMITS.imageBytes) throw new EngineError('image-too-large');
          await this.admit(this.parts.album.read(photo), held);
        } catch (error) {
          if (error instanceof StorageFullError) throw error;
          refused.push({ name: photo.name, reason: explain(error) });
        }
      }
      return refused;
    } finally {
      this.state.setState({ importing: null });
      for (const photo of photos) photo.discard();
    }
  }

  /** Turns down the photo in Crop/adjust, and the rest of an import. */
  stop(): void {
    this.stopped = true;
    const { review } = this.state.getState();
    if (review !== 'opening') review?.close();
  }

  /** Says whether that made a page. If storing fails, the photo stays in Crop/adjust. */
  async keep(review: Review, verdict: Verdict): Promise<boolean> {
    const { mode, front } = this.state.getState();
    const { original } = review;
    const {
      crops: [crop],
      filter,
    } = verdict;
    const turn = verdict.turnedByHand ? Promise.resolve(crop.rotation) : review.upright;
    const corners = turn.then((rotation) => foldTurn({ ...crop, rotation }));
    const isFront = mode === 'card' && !front;

    const writePage: PageWriter = async (draft) => {
      const page = await appendPage(draft, original, { ...crop, ...filteringOf(filter) });
      if (crop.rotation === 0) this.parts.queue.expectTurn(page, turn);
      return page;
    };
    const write: PageWriter = async (draft) => {
      if (verdict.forAll) filterAll(draft, filter);
      if (!front) return writePage(draft);
      return appendPage(draft, front.original, {
        ...filteringOf(filter),
        corners: await front.corners,
        back: {
          corners: await corners,
          originalPath: await draft.write(original.bytes, original.extension),
        },
        physicalSize: CARD_SHEET,
      });
    };

    if (!isFront) await this.tray.add(() => write);
    this.state.setState({ filter, front: isFront ? { original, corners } : null });
    review.close();
    return !isFront;
  }

  private admit(photo: Promise<Bytes>, held: Door | null): Promise<void> {
    const { mode, filter } = this.state.getState();
    if (mode !== 'batch') return this.review(photo);
    return this.tray.add(async () => {
      const original = await this.parts.engine.run('importImage', { file: await photo });
      return (draft) => appendPage(draft, original, filteringOf(filter));
    }, held);
  }

  private async review(photo: Promise<Bytes>): Promise<void> {
    const { engine } = this.parts;
    this.state.setState({ review: 'opening' });
    try {
      const original = await engine.run('importImage', { file: await photo }, { lane: 'live' });
      const proof = await makeProof(engine, original.bytes);
      if (this.stopped) return;
      const corners = proof.found ?? FULL_FRAME;
      const side: Side = { proof, crop: { corners, rotation: 0 } };
      const upright = uprightTurnOf(engine, { image: original.bytes, corners });
      await new Promise<void>((close) =>
        this.state.setState({ review: { original, side, upright, close } }),
      );
    } finally {
      this.state.setState({ review: null });
    }
  }
}
