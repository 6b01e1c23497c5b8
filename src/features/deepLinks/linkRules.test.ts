import { getParentHrefs, parseLink, redirectSystemPath } from './linkRules';

test.each([
  ['soglia://listings/1', '/listings/1'],
  ['soglia:///homes/1?section=value', '/homes/1?section=value'],
  ['/alerts', '/alerts'],
  ['//example.test/market', '/example.test/market'],
  ['soglia://listings/%E0%A4', '/not-found'],
  ['soglia://', null],
  ['soglia://code?method=email&identifier=a', null],
  ['https://example.test/market', null],
])('parseLink(%j) is %j', (link, expected) => {
  expect(parseLink(link)).toBe(expected);
});

test.each([
  ['/listings/1', '/market', null],
  ['/chats/1/sale', '/chats', '/chats/1'],
  ['/homes/1?section=value', '/', null],
  ['/homes/1/bills/jobs/2', '/', '/homes/1'],
])('the parents of %s are %s and %s', (href, tabHref, recordHref) => {
  expect(getParentHrefs(href)).toEqual({ tabHref, recordHref });
});

test.each([
  ['soglia://alerts', true, '/'],
  ['soglia://alerts', false, null],
  ['exp+soglia://expo-development-client', true, 'exp+soglia://expo-development-client'],
])('for %s with initial %s the router receives %s', (path, initial, expected) => {
  expect(redirectSystemPath({ path, initial })).toBe(expected);
});
