/** Only an iPhone has Apple's sheet: see the `.ios` twin. */
export function AppleSignIn() {
  return null;
}
