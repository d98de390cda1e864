export function OpenClaims() {
  return null;
}
