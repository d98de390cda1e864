export function NextRewardCard() {
  return null;
}
