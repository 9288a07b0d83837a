import { spawn } from 'node:child_process';
import { startPreviewServer } from '../../dev/browser/startPreviewServer';

/** Serves the preview's production build while Jest runs the browser tests against it. */
async function runBrowserTests(): Promise<void> {
  const { baseUrl } = await startPreviewServer();
  const jestArguments = [
    '--config',
    'test/e2e/jest.config.js',
    ...process.argv.slice(2),
  ];
  spawn('jest', jestArguments, {
    stdio: 'inherit',
    env: { ...process.env, PREVIEW_URL: baseUrl },
  }).on('exit', exitCode => process.exit(exitCode ?? 1));
}

void runBrowserTests();
