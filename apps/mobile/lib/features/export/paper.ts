import type { Paper } from '@flatleaf/engine/model/pdf';

/** Unicode CLDR's regions that use US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperOfRegion(region: string | null): Paper {
  return region && LETTER_REGIONS.includes(region) ? 'letter' : 'a4';
}
