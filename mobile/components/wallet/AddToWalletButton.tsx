export function AddToWalletButton() {
  return null;
}
