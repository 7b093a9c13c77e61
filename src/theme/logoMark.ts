/** A roof line over a check, as a round-capped stroke in a 100×100 box. */
export const LOGO_MARK = {
  path: 'M23 47 L50 25 L77 47 M37 60 L47 70 L65 51',
  strokeWidth: 7,
} as const;
