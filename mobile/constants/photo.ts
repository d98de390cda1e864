/** A shrunk JPEG on the device, upright and without the camera's metadata. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** Keeps a long receipt's print about 20 px high, as ML Kit asks, in a file of about 400 KB. */
export const PHOTO_LONG_SIDE = 2000;
export const PHOTO_QUALITY = 0.8;

export function shrunkSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, PHOTO_LONG_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
