import { execFileSync } from 'node:child_process';

export const OUTPUT_DIRECTORY = 'build/native';

/** Returns the standard output of `command`, and throws when its exit code is not 0. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8' });
}
