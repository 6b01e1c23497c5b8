import { parse } from 'papaparse';

import { createFormatter } from '@/format';
import { buildEntry } from '@test/entryFixtures';
import { buildHome } from '@test/homeFixtures';

import { buildCsv } from './csv';
import { listEntryLines } from './lines';

function exportEntry(fields) {
  return buildCsv(listEntryLines(buildEntry(fields), 2026, buildHome()), createFormatter('en'));
}

function readDescription(label) {
  return parse(exportEntry({ label }), { delimiter: ';', header: true }).data[0].Description;
}

test.each([
  ['maintenance', 1234.5, '-1234,50'],
  ['rent', 950, '950,00'],
  ['maintenance', 0, '0,00'],
])('%s of €%d is the unquoted number %s', (category, amount, expectedCell) => {
  expect(exportEntry({ category, amount }).split(';').at(-1)).toBe(`${expectedCell}\r\n`);
});

test.each([
  '=1+1',
  '+39 06 1234',
  '-5,00',
  '@SUM(A1)',
  ' =1+1',
  '＝1+1',
  '=1\nsecond line',
  '007',
  '1/2',
  '1e5',
])('the label %j is marked as text', (label) => {
  expect(readDescription(label)).toBe(`'${label}`);
});

test('a label starts no formula when the file is split on commas', () => {
  expect(exportEntry({ label: 'Boiler,=1+1,' }).split(',')).toContain("'=1+1");
});

test.each(['Caldaia; "più" IVA', 'First line\nsecond line', '2ª rata, sconto -10%'])(
  'the label %j is unchanged',
  (label) => {
    expect(readDescription(label)).toBe(label);
  },
);
