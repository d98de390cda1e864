/** Booleans are stored as numbers, which both engines read back alike. */
export type Flag = 0 | 1;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
