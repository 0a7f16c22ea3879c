/** Numbers reserved for fiction, and what the stand-ins do with each. Any other is delivered. */
export const TEST_NUMBERS = {
  delivered: '+12025550100',
  noAnswer: '+12025550102',
  /** Refused at once, with a 4xx. */
  refused: '+12025550103',
  busy: '+12025550104',
} as const;
