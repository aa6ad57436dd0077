// Lints the Kotlin with ktlint and parses the Swift with tree-sitter-swift. Neither is compiled.
// Each checker must also reject a broken copy of a real file, so it cannot pass by checking nothing.
import { spawnSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import swiftGrammar from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

interface Checker {
  language: string;
  filePattern: string;
  findProblems: (filePaths: string[]) => string[];
  /** Matches a problem that is a syntax error, as opposed to a style violation. */
  syntaxErrorPattern: RegExp;
}

function findKotlinProblems(filePaths: string[]): string[] {
  const result = spawnSync('ktlint', ['--relative', ...filePaths], { encoding: 'utf8' });
  if (result.error) {
    throw new Error('ktlint must be on PATH', { cause: result.error });
  }
  return result.status === 0 ? [] : [result.stdout + result.stderr];
}

/** tree-sitter recovers from an error with an ERROR node, or with an empty node for a missing token. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isInvalid = node.kind() === 'ERROR' || node.text() === '';
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

function findSwiftProblems(filePaths: string[]): string[] {
  return filePaths.flatMap(filePath => {
    const root = parse('swift', readFileSync(filePath, 'utf8')).root();
    return findInvalidNodes(root).map(
      node => `${filePath}:${node.range().start.line + 1}: syntax error`
    );
  });
}

function rejectsBrokenCopy(checker: Checker, filePath: string): boolean {
  const directory = mkdtempSync(path.join(tmpdir(), 'crinkle-native-'));
  try {
    const copyPath = path.join(directory, path.basename(filePath));
    const sourceWithoutLastBrace = readFileSync(filePath, 'utf8').replace(/\}\s*$/, '');
    writeFileSync(copyPath, sourceWithoutLastBrace);
    return checker.findProblems([copyPath]).some(text => checker.syntaxErrorPattern.test(text));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function runChecker(checker: Checker): void {
  const filePaths = globSync(checker.filePattern).sort();
  const [firstFilePath] = filePaths;
  if (!firstFilePath) {
    throw new Error(`No file matches ${checker.filePattern}`);
  }
  const problems = checker.findProblems(filePaths);
  if (!rejectsBrokenCopy(checker, firstFilePath)) {
    problems.push(`The checker reported no syntax error in a broken copy of ${firstFilePath}`);
  }
  if (problems.length > 0) {
    console.error(`${checker.language} failed:\n${problems.join('\n')}`);
    process.exitCode = 1;
    return;
  }
  console.log(`${checker.language}: ${filePaths.length} files pass, and a broken copy fails`);
}

registerDynamicLanguage({ swift: swiftGrammar });
runChecker({
  language: 'Kotlin',
  filePattern: 'modules/*/android/src/**/*.kt',
  findProblems: findKotlinProblems,
  syntaxErrorPattern: /Not a valid Kotlin file/,
});
runChecker({
  language: 'Swift',
  filePattern: '{modules,plugins,targets}/**/*.swift',
  findProblems: findSwiftProblems,
  syntaxErrorPattern: /syntax error/,
});
