import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';
import { bundleForRelease } from './bundleForRelease';
import { OUTPUT_DIRECTORY, runCommand } from './runCommand';

const HERMESC_HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}-bin/hermesc`;
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|src\/.*__tests__)\//;

/** Fails when Metro or hermesc fails, or the bundle contains a development or test file. */
export function checkReleaseBundle(platform: 'android' | 'ios'): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  bundleForRelease(platform, 'index.js', bundlePath);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  for (const path of sources.map(source => relative('.', source))) {
    assert(
      !DEVELOPMENT_PATH_PATTERN.test(path),
      `${bundlePath} contains ${path}`,
    );
  }

  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}
