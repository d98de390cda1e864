export function OpeningHours() {
  return null;
}
