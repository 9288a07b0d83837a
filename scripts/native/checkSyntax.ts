import assert from 'node:assert';
import { runCommand } from './runCommand';

const SOURCE_DIRECTORIES = { kotlin: 'android', swift: 'ios' };

// The parser represents an unexpected token as an ERROR node, and a missing one as an empty node.
const ERROR_RULE = {
  any: [
    { kind: 'ERROR' },
    { kind: 'source_file', has: { regex: '^$', stopBy: 'end' } },
  ],
};

/** Fails when the syntax tree of a Kotlin or Swift file has an error. It checks no types. */
export function checkSyntax(): void {
  for (const [language, directory] of Object.entries(SOURCE_DIRECTORIES)) {
    const rule = { id: 'syntax-error', language, rule: ERROR_RULE };
    const report = runCommand('ast-grep', [
      'scan',
      `--inline-rules=${JSON.stringify(rule)}`,
      directory,
    ]);
    assert(report === '', report);
  }
}
