import { dirname } from 'node:path';
import { runCommand } from './runCommand';

/** Writes Metro's production bundle to `bundlePath`, and its source map to `bundlePath.map`. */
export function bundleForRelease(
  platform: 'android' | 'ios',
  entryPath: string,
  bundlePath: string,
): void {
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // The Gradle and Xcode builds also leave minification to hermesc.
    '--minify=false',
    '--max-workers=2',
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${dirname(bundlePath)}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}
