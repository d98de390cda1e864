export function NativeEffects() {
  return null;
}
