import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import { codegenConfig } from '../../package.json';
import { OUTPUT_DIRECTORY, runCommand } from './runCommand';

const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`;
const HEADER_PATH = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;

function readWithCollapsedWhitespace(path: string): string {
  return readFileSync(path, 'utf8').replace(/\s+/g, ' ');
}

function listMethodSignatures(header: string, moduleName: string): string[] {
  const protocolPattern = new RegExp(
    `@protocol Native${moduleName}Spec .*?@end`,
  );
  const signatures = protocolPattern.exec(header)?.[0].match(/- \([^;]+/g);
  assert(signatures, `${HEADER_PATH} declares no methods for ${moduleName}`);
  return signatures;
}

/** Fails when codegen fails, or an iOS module of the app lacks a method of its generated protocol. */
export function checkCodegen(): void {
  runCommand('react-native', [
    'codegen',
    '--platform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);

  const header = readWithCollapsedWhitespace(HEADER_PATH);
  const { modulesProvider } = codegenConfig.ios;
  for (const [moduleName, className] of Object.entries(modulesProvider)) {
    const path = `ios/Highseat/${className}.mm`;
    const source = readWithCollapsedWhitespace(path);
    for (const signature of listMethodSignatures(header, moduleName)) {
      assert(source.includes(signature), `${path} lacks "${signature}"`);
    }
  }
}
