const { execFile } = require('node:child_process');
const { promisify } = require('node:util');

const { PREVIEW_BUILD_DIRECTORY, ROOT_DIRECTORY, SERVER_BINARY } = require('./paths');

const runCommand = promisify(execFile);

/** Builds the dev server and the browser preview once for the whole run. */
module.exports = async function buildTestTargets() {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } };
  await Promise.all([
    runCommand('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev'], options),
    runCommand(
      'npx',
      ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_BUILD_DIRECTORY, 'dev/preview'],
      options,
    ),
  ]);
};
