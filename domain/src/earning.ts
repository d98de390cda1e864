export const POINTS_PER_DOLLAR = 10;
export const VISIT_POINTS = 10;

/**
 * Points for a spend, before the visit credit. Whole cents times whole hundredths keeps it exact:
 * in floating point, $3.76 × 10 × 1.25 falls just short of 47.
 */
export const basePointsFor = (spendCents: number, multiplierHundredths: number): number =>
  Math.floor((spendCents * multiplierHundredths * POINTS_PER_DOLLAR) / 10_000);
