const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const readline = require('node:readline');

const { SERVER_BINARY } = require('./paths');

/** Starts the dev server on a free loopback port, with a database and a data directory of its own. */
async function startServer({ shouldSeed = false, tileArchiveDirectory = '' } = {}) {
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'thikana-e2e-'));
  const child = spawn(SERVER_BINARY, ['-temporary-database', '-rate-limits=false', `-seed=${shouldSeed}`], {
    env: {
      ...process.env,
      HTTP_ADDRESS: '127.0.0.1:0',
      DATA_DIRECTORY: dataDirectory,
      TILE_ARCHIVE_DIRECTORY: tileArchiveDirectory,
    },
  });
  const exited = once(child, 'close');
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));

  const url = await new Promise((resolve, reject) => {
    readline.createInterface(child.stdout).on('line', (line) => {
      const match = /^API listening on (\S+)/.exec(line);
      if (match) resolve(match[1]);
    });
    exited.then(() => reject(new Error(`The dev server exited during start-up:\n${log}`)), reject);
  });

  async function stop() {
    child.kill('SIGTERM');
    await exited;
    await fs.rm(dataDirectory, { recursive: true });
  }
  return { url, stop };
}

module.exports = { startServer };
