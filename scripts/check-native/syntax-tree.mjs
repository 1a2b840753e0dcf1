import { fileURLToPath } from 'node:url';
import { Language, Parser } from 'web-tree-sitter';

// Node needs --liftoff-only for the Swift grammar, which exhausts V8's optimizing compiler.
export async function createParser(grammarName) {
  await Parser.init();
  const grammarUrl = import.meta.resolve(
    `@repomix/tree-sitter-wasms/out/tree-sitter-${grammarName}.wasm`,
  );
  return new Parser().setLanguage(await Language.load(fileURLToPath(grammarUrl)));
}
