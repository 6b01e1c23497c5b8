import { readFileSync } from 'node:fs';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { listProjectFiles } from './checkout';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers with an `ERROR` node, or with an empty token in place of a missing one. */
function isSyntaxError(node) {
  const kind = node.kind();
  return kind === 'ERROR' || (node.isLeaf() && node.text() === '' && kind !== 'source_file');
}

function findErrorLines(node) {
  if (isSyntaxError(node)) return [node.range().start.line + 1];
  return node.children().flatMap(findErrorLines);
}

function getErrorLines(language, source) {
  return findErrorLines(parse(language, source).root());
}

describe.each([
  { language: 'swift', pattern: '*.swift', validSource: 'func run() {\n  start(1)\n}\n' },
  { language: 'kotlin', pattern: '*.kt', validSource: 'fun run() {\n  start(1)\n}\n' },
])('$language', ({ language, pattern, validSource }) => {
  test.each(listProjectFiles(pattern))('%s parses', (filePath) => {
    expect(getErrorLines(language, readFileSync(filePath, 'utf8'))).toEqual([]);
  });

  test('a valid source is accepted', () => {
    expect(getErrorLines(language, validSource)).toEqual([]);
  });

  test.each(['}', '{', '1)'])('the same source without "%s" is rejected', (token) => {
    expect(getErrorLines(language, validSource.replace(token, ''))).not.toEqual([]);
  });
});
