import deburr from 'lodash/deburr';

const NUMBER_PREFIX = '(?:al )?(?:(?:n|nr|no|num|numero|number) )?';

/** Returns the lower-case words and numbers of `text`, separated by single spaces. */
function normalizeText(text: string): string {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[a-z]+|\d+/g) ?? []
  ).join(' ');
}

/** Reports whether `text` has the house number of `address` after its street or a word for it. */
export function containsHouseNumber(text: string, address: string): boolean {
  const match = /([a-z]+) (\d+)\D*$/.exec(normalizeText(address));
  if (!match) return false;
  const [, streetWord, houseNumber] = match;
  const pattern = `\\b(?:${streetWord}|civico|numero|number) ${NUMBER_PREFIX}${houseNumber}\\b(?! (?:m|mq|metri|sqm)\\b)`;
  return new RegExp(pattern).test(normalizeText(text));
}
