import type { GreyRaster } from '../image/raster';
import type { Rotation } from '../model/plane';
import { evenLighting } from '../page/lighting';
import { findBlots, findInk } from './ink';
import { level, type Levelled } from './level';
import { findPhrases, type Phrase } from './phrases';
import { darkOnLight } from './polarity';
import { eraseRules } from './rules';
import { surveyPage } from './survey';

/** A page's text as it looks after one of the four turns. */
export interface View extends Levelled {
  turn: Rotation;
  phrases: Phrase[];
}

export interface PageText {
  /** Whether the lines seem to run down the page. */
  sideways: boolean;
  view: (turn: Rotation) => View;
}

/** Null for a blank page. */
export function findText(page: GreyRaster): PageText | null {
  const even = evenLighting(darkOnLight(page));
  const survey = surveyPage(even);
  if (!survey) return null;
  return {
    sideways: survey.sideways,
    view(turn) {
      const levelled = level(even, survey, turn);
      const { picture, letterHeight } = levelled;
      const ink = findInk(picture);
      eraseRules(picture, ink, letterHeight);
      return { ...levelled, turn, phrases: findPhrases(findBlots(ink), letterHeight) };
    },
  };
}
