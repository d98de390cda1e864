export const REFERRAL_POINTS = 50;
export const REFERRALS_PER_YEAR = 5;
