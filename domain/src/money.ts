/** Thousands separators without Intl, which is slow on Hermes and follows the phone's locale. */
export const formatCount = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** 104820 → "$1,048.20". */
export function formatCents(cents: number): string {
  const magnitude = Math.abs(cents);
  const fraction = String(magnitude % 100).padStart(2, '0');
  return `${cents < 0 ? '-' : ''}$${formatCount(Math.floor(magnitude / 100))}.${fraction}`;
}

/** 4000 → "$40", 4820 → "$48.20": for prices and thresholds. */
export const formatPrice = (cents: number): string => formatCents(cents).replace(/\.00$/, '');
