import mapValues from 'lodash/mapValues';

import { english } from './en';
import { italian } from './it';

function extractPlaceholders(node) {
  if (typeof node !== 'string') return mapValues(node, extractPlaceholders);
  return [...new Set(node.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();
}

test('Italian has the same keys and placeholders as English', () => {
  expect(extractPlaceholders(italian)).toEqual(extractPlaceholders(english));
});
