export const CODE_LENGTH = 6;

/**
 * Returns the digits to show after the input changes from `previousCode` to `text`. A complete code
 * in the inserted text, alone or inside a pasted message, replaces `previousCode`.
 */
export function parseCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const completeCode = insertedText.match(/\d{3}[\s-]?\d{3}/)?.[0];
  return (completeCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
