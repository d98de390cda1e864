import { v7 } from 'uuid';

/** Ids sort in the order that they were made, so they double as paging cursors. */
export const newId = (): string => v7();
