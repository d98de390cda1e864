// Reads the identifier at the start of a text, and tells digits from their lookalikes.
import { asDigits, countDigits } from '../spelling';
import { NEXT_FIELD, type NumberLabel } from './labels';

export interface Identifier {
  value: string;
  kind: keyof NumberLabel['scores'];
}

const TOKEN = /^[A-Za-z\d]{1,24}(?:[.-]\d{1,12}(?!\d|-?of))?/;
/** A first letter is more often real ("B11") than a misread digit, unless it is O, I or l. */
const DIGITS = /^[\dOoIl][\dOoDQIliZSGB.-]*$/;
const SURE_DIGITS = /^[\dOo]+$/;
const GLUED_WORD = /(?<=^\d+)[A-Z][a-z]{3,}.*/;
const ORDINARY_WORD =
  /^(?:copy|date|time|type|only|with|from|here|back|your|will|must|paid|void|sale|open|code|info|dine|togo|cash|card|item|note|slip)$/i;
const PLACE = /^(?:bar|booth|patio|room|togo)/i;
const SQUARE_CODE_LENGTH = 4;

function tokenAt(text: string): string {
  const token = TOKEN.exec(text)?.[0] ?? '';
  const nextField = token.search(NEXT_FIELD);
  return (nextField < 0 ? token : token.slice(0, nextField)).replace(GLUED_WORD, '');
}

/** `mayBeCode`: four characters here may be any letters, so none is taken for a digit lightly. */
export function identifierAt(text: string, mayBeCode: boolean): Identifier | undefined {
  const token = tokenAt(text);
  const digits = countDigits(token);
  const isCode = mayBeCode && token.length === SQUARE_CODE_LENGTH;
  if (digits === 0) {
    const endsField = /^(?:$| {2}| ~)/.test(text.slice(token.length));
    return isCode && endsField && !ORDINARY_WORD.test(token)
      ? { value: token, kind: 'letters' }
      : undefined;
  }
  if ((isCode ? SURE_DIGITS : DIGITS).test(token) && digits >= token.length / 3) {
    return { value: asDigits(token), kind: 'digits' };
  }
  return PLACE.test(token) ? undefined : { value: token, kind: 'mixed' };
}
