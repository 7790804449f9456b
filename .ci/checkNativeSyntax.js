// Parses the native sources of the local modules and of patched libraries.
// A grammar finds syntax errors only; it resolves no names or types.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const { extname, join } = require('node:path');
const { Language, Parser } = require('web-tree-sitter');

const GRAMMARS = { '.java': 'java', '.kt': 'kotlin', '.swift': 'swift' };

function listFiles(directory) {
  return readdirSync(directory, { recursive: true }).map((name) =>
    join(directory, name),
  );
}

function listPatchedFiles(patchPath) {
  return readFileSync(patchPath, 'utf8').match(/(?<=^\+\+\+ b\/).+/gm);
}

function readSource(path) {
  // The Swift grammar rejects the valid form `if let x = try? await f()`.
  return readFileSync(path, 'utf8').replaceAll('try? await ', 'try? ');
}

async function checkNativeSyntax() {
  await Parser.init();
  const allPaths = [
    ...listFiles('modules'),
    ...listFiles('patches').flatMap(listPatchedFiles),
  ];
  for (const [extension, grammar] of Object.entries(GRAMMARS)) {
    const language = await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
    );
    const parser = new Parser().setLanguage(language);
    const paths = allPaths.filter((path) => extname(path) === extension);
    const invalidPaths = paths.filter(
      (path) => parser.parse(readSource(path)).rootNode.hasError,
    );
    assert.deepEqual(invalidPaths, []);
    console.log(`Parsed ${grammar} files: ${paths.length}`);
  }
}

checkNativeSyntax();
