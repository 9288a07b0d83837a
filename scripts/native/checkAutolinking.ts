import assert from 'node:assert';
import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { runCommand } from './runCommand';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

/** Fails when a dependency has native code for a platform and is not linked on it. */
export function checkAutolinking(): void {
  const config = JSON.parse(
    runCommand('react-native', ['config']),
  ) as AutolinkingConfig;
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native',
  );

  for (const name of libraryNames) {
    const fileNames = readdirSync(`node_modules/${name}`);
    const platforms = config.dependencies[name]?.platforms;
    if (fileNames.includes('android')) {
      assert(platforms?.android, `${name} is not linked on Android`);
    }
    if (fileNames.some(fileName => fileName.endsWith('.podspec'))) {
      assert(platforms?.ios, `${name} is not linked on iOS`);
    }
  }
}
