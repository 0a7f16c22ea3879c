/** The largest files that can be imported. */
export const IMPORT_LIMITS = {
  imageBytes: 100_000_000,
  imagePixels: 250_000_000,
  pdfBytes: 200_000_000,
  pdfPages: 2000,
} as const;
