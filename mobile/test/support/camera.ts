import type { RecognisedLine } from '@loyalty/domain/reader/types';

export interface Picture {
  width: number;
  height: number;
  /** What ML Kit finds once the picture is turned clockwise by each angle. */
  linesAt: Partial<Record<number, RecognisedLine[]>>;
  turn?: number;
}

/** The pretend phone's files, by URI. Like a real phone's, they outlast a restart of the app. */
export const files = new Map<string, { bytes: Uint8Array; picture?: Picture }>();

export const camera = {
  isAllowed: true,
  canAskAgain: true,
  /** What the lens sees, and what the photo library gives. */
  sees: { width: 3000, height: 4000, linesAt: {} } as Picture,
  /** The JPEG that every picture is saved as. */
  jpeg: new Uint8Array(),
};

let saved = 0;

export function savePicture(folder: string, picture: Picture) {
  const uri = `file:///cache/${folder}/${(saved += 1)}.jpg`;
  files.set(uri, { bytes: camera.jpeg, picture });
  return { uri, width: picture.width, height: picture.height };
}
