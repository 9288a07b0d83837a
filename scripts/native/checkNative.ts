// Runs the checks of the phone builds that need neither Xcode nor the Android SDK.
// Usage: npm run check:native [-- CHECK_NAME...]
import assert from 'node:assert';
import { mkdirSync } from 'node:fs';
import { checkAutolinking } from './checkAutolinking';
import { checkCodegen } from './checkCodegen';
import { checkReleaseBundle } from './checkReleaseBundle';
import { checkSyntax } from './checkSyntax';
import { checkXcodeProject } from './checkXcodeProject';
import { OUTPUT_DIRECTORY } from './runCommand';

const CHECKS: Record<string, () => void> = {
  syntax: checkSyntax,
  xcode: checkXcodeProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'android-bundle': () => checkReleaseBundle('android'),
  'ios-bundle': () => checkReleaseBundle('ios'),
};

const allNames = Object.keys(CHECKS);
const requestedNames = process.argv.slice(2);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
  const runCheck = CHECKS[name];
  assert(runCheck, `Check "${name}" is not one of ${allNames.join(', ')}`);
  runCheck();
  console.log(`${name}: passed`);
}
