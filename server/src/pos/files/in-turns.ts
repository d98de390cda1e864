import { setImmediate as nextTurn } from 'node:timers/promises';

const ITEMS_PER_TURN = 250;

/** A loop that lets the server answer requests while it runs. */
export async function inTurns<Item>(items: Iterable<Item>, visit: (item: Item) => void) {
  let count = 0;
  for (const item of items) {
    visit(item);
    if ((count += 1) % ITEMS_PER_TURN === 0) await nextTurn();
  }
}
