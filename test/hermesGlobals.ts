/** Removes the built-ins that Hermes lacks, so that a library which needs one fails in Jest too. */
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const MISSING_PROPERTIES = [
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [ArrayBuffer.prototype, ['transfer']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
];

for (const [owner, names] of MISSING_PROPERTIES) {
  for (const name of names) delete owner[name];
}
