export function OpenCodes() {
  return null;
}
