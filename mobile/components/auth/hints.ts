export const BIRTHDAY_HINT = 'For birthday perks. Only a manager can change it later.';
