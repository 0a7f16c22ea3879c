import type { Engine } from '@flatleaf/engine/client/types';
import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';

import { developPage, type Adjustment } from '../documents/develop';
import { filterChoiceOf, filteringOf, type FilterChoice } from '../documents/page';
import type { Door, Draft, Page } from '../documents/types';
import { foldTurn, unfoldTurn, type Crop } from './outline';
import { makeProof, type Proof } from './proof';

export const FILTERS: readonly FilterChoice[] = ['color', 'grayscale', 'bw', 'enhanced'];

/** One photo as Crop/adjust opens it. A page has one, and an ID card two. */
export interface Side {
  proof: Proof;
  crop: Crop;
}

/** What the user settled on in Crop/adjust. */
export interface Verdict {
  /** One for each side. */
  crops: Crop[];
  filter: FilterChoice;
  /** Whether the filter goes on every page of the document. */
  forAll: boolean;
  turnedByHand: boolean;
}

/** Leaves the pages that change to the queue. */
export function filterAll({ pages }: Pick<Draft, 'pages'>, choice: FilterChoice): void {
  for (const page of pages.filter((each) => filterChoiceOf(each) !== choice)) {
    Object.assign(page, filteringOf(choice), { status: 'pending' });
  }
}

export async function sidesOf(engine: Engine, door: Door, page: Page): Promise<Side[]> {
  const proof = await makeProof(engine, await door.read(page.originalPath));
  const corners = page.corners ?? proof.found ?? FULL_FRAME;
  if (!page.back) return [{ proof, crop: { corners, rotation: page.rotation } }];
  const reverse = await makeProof(engine, await door.read(page.back.originalPath));
  return [
    { proof, crop: unfoldTurn(corners) },
    { proof: reverse, crop: unfoldTurn(page.back.corners) },
  ];
}

function adjustmentOf({ back }: Page, { crops, filter }: Verdict): Adjustment {
  const placing = back
    ? { corners: foldTurn(crops[0]), back: { ...back, corners: foldTurn(crops[1]) } }
    : crops[0];
  return { ...placing, ...filteringOf(filter) };
}

export async function adjustPage(
  engine: Engine,
  door: Door,
  pageId: string,
  verdict: Verdict,
): Promise<void> {
  await developPage(engine, door, pageId, (page) => adjustmentOf(page, verdict));
  if (verdict.forAll) await door.edit((draft) => filterAll(draft, verdict.filter));
}
