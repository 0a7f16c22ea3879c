import type { GreyRaster } from '../image/raster';
import type { Rotation } from '../model/plane';
import { clearBackground } from './background';
import { findBlots, findInk } from './ink';
import { level, type Levelled } from './level';
import { findPhrases, type Phrase } from './phrases';
import { darkOnLight, invertBanners } from './polarity';
import { eraseRules } from './rules';
import { type Survey, surveyInk } from './survey';

/** A page's text as it looks after one of the four turns. */
export interface View extends Levelled {
  turn: Rotation;
  phrases: Phrase[];
}

export interface PageText {
  /** Whether the lines seem to run down the page. */
  sideways: boolean;
  view: (turn: Rotation, letterHeight: number) => View;
}

/** Of the page's size, while that of its letters is not known. */
const WIDEST_STROKE = 0.04;

/** Levelling repeats the outermost pixels wherever it reaches past the page. */
function whitenRim({ width, data }: GreyRaster): void {
  data.fill(255, 0, width).fill(255, -width);
  for (let i = width; i < data.length; i += width) data.fill(255, i - 1, i + 1);
}

function cleanAndSurvey(page: GreyRaster): Survey | null {
  clearBackground(page, WIDEST_STROKE * Math.sqrt(page.width * page.height));
  whitenRim(page);
  let ink = findInk(page);
  let blots = findBlots(ink);
  if (invertBanners(page, ink, blots)) {
    ink = findInk(page);
    blots = findBlots(ink);
  }
  return surveyInk(ink, blots);
}

/** Null for a blank page. */
export function findText(corrected: GreyRaster): PageText | null {
  const page = darkOnLight(corrected);
  const survey = cleanAndSurvey(page);
  if (!survey) return null;
  return {
    sideways: survey.sideways,
    view(turn, wantedLetterHeight) {
      const levelled = level(page, survey, turn, wantedLetterHeight);
      const { picture, letterHeight } = levelled;
      clearBackground(picture, 1.2 * letterHeight);
      const ink = findInk(picture);
      eraseRules(picture, ink, letterHeight);
      return { ...levelled, turn, phrases: findPhrases(findBlots(ink), letterHeight) };
    },
  };
}
