import assert from 'node:assert';
import { runCommand } from './runCommand';

const SOURCE_DIRECTORIES = { kotlin: 'android', swift: 'ios' };

/** Fails when the syntax tree of a Kotlin or Swift file has an error node. It checks no types. */
export function checkSyntax(): void {
  for (const [language, directory] of Object.entries(SOURCE_DIRECTORIES)) {
    const rule = { id: 'syntax-error', language, rule: { kind: 'ERROR' } };
    const report = runCommand('ast-grep', [
      'scan',
      `--inline-rules=${JSON.stringify(rule)}`,
      directory,
    ]);
    assert(report === '', report);
  }
}
