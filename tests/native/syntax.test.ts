import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { type Language, LANGUAGES, readNativeSources } from './native-sources';

registerDynamicLanguage({ kotlin, swift });

/** The parser wraps unexpected text in an ERROR node, and inserts an empty node for a missing token. */
function findErrorNodes(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === '' ? [node] : node.children().flatMap(findErrorNodes);
}

function findSyntaxErrors(language: Language, source: string): string[] {
  return findErrorNodes(parse(language, source).root()).map(
    (node) => `line ${node.range().start.line + 1}: ${node.kind()} ${node.text().slice(0, 80)}`,
  );
}

describe.each(LANGUAGES)('%s', (language) => {
  it.each(readNativeSources(language))('parses $filePath', ({ source }) => {
    expect(findSyntaxErrors(language, source)).toEqual([]);
  });
});

it.each<[Language, string, string]>([
  ['kotlin', 'a missing brace', 'class Player {\n  fun play() {\n}\n'],
  ['kotlin', 'a missing parenthesis', 'fun play() {\n  seek(1\n}\n'],
  ['swift', 'a missing brace', 'class Player {\n  func play() {\n}\n'],
  ['swift', 'a missing parenthesis', 'func play() {\n  seek(1\n}\n'],
])('rejects %s with %s', (language, _defect, source) => {
  expect(findSyntaxErrors(language, source)).not.toEqual([]);
});
