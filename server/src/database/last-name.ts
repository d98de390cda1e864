/**
 * SQL for the last word of a member's search name, in functions that both engines have: trimming
 * every character but the space from the right leaves what comes before that word. An index holds
 * it, so a query must use this very text.
 */
export const LAST_NAME = `substr("searchName", length(rtrim("searchName", replace("searchName", ' ', ''))) + 1)`;
