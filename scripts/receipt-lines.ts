// Files of recognised receipts: one JSON object on each line.
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const point = z.object({ x: z.number(), y: z.number() });
const frame = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});
const orAbsent = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullish().transform((value) => value ?? undefined);

export const receiptSchema = z.object({
  id: z.union([z.string(), z.number()]),
  lines: z.array(
    z.object({ text: z.string(), frame: orAbsent(frame), cornerPoints: orAbsent(z.array(point)) }),
  ),
});

/** Yields each line's record, or an error that says where and what is wrong with it. */
export function* readJsonLines<Schema extends z.ZodType>(
  file: string,
  schema: Schema,
): Generator<z.output<Schema> | Error> {
  const lines = new TextDecoder().decode(readFileSync(file)).split('\n');
  if (lines.every((line) => line.trim() === '')) yield new Error(`${file} is empty.`);
  for (const [index, line] of lines.entries()) {
    if (line.trim() === '') continue;
    const problem = (what: string) => new Error(`${file}, line ${index + 1}: ${what}`);
    try {
      yield schema.parse(JSON.parse(line));
    } catch (error) {
      const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
      yield issue
        ? problem(`${issue.path.join('.') || 'the line'} is wrong (${issue.message}).`)
        : problem('not JSON. The file must be UTF-8, with one receipt on each line.');
    }
  }
}
