// Starts the Go dev server, Metro for the phone and the browser preview. When one stops, they all stop.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const SERVER_BINARY = path.join(ROOT_DIRECTORY, 'dist', 'dev-server');
const EXPO_CLI = path.join(ROOT_DIRECTORY, 'node_modules', 'expo', 'bin', 'cli');

const METRO_POLL_INTERVAL_MS = 250;

const environment = {
  // The phone reaches the server over the LAN, so it listens on every interface.
  HTTP_ADDRESS: ':8080',
  METRO_PORT: '8081',
  PREVIEW_PORT: '8082',
  DATA_DIRECTORY: path.join(ROOT_DIRECTORY, '.data'),
  TILE_ARCHIVE_DIRECTORY: path.join(ROOT_DIRECTORY, 'tile-archives'),
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  ...process.env,
};

const children = new Set();
let isStopping = false;

function stopChildren() {
  isStopping = true;
  children.forEach((child) => child.kill('SIGTERM'));
}

function startChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, { cwd: ROOT_DIRECTORY, env: environment, ...options });
  children.add(child);
  child.on('exit', (exitCode) => {
    if (exitCode && !isStopping) process.exitCode = exitCode;
  });
  return child;
}

/** Resolves to the server's port once it is listening, or to null if it fails to build or start. */
async function startServer() {
  mkdirSync(environment.TILE_ARCHIVE_DIRECTORY, { recursive: true });
  // `go run` does not pass SIGTERM on to the server, so the binary is built and started separately.
  const [exitCode] = await once(
    startChild('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev'], { stdio: 'inherit' }),
    'exit',
  );
  if (exitCode !== 0) return null;

  const server = startChild(SERVER_BINARY, process.argv.slice(2), { stdio: ['ignore', 'pipe', 'inherit'] });
  server.on('exit', stopChildren);
  return new Promise((resolve) => {
    server.on('exit', () => resolve(null));
    createInterface(server.stdout).on('line', (line) => {
      const port = /^API listening on .*:(\d+)$/.exec(line)?.[1];
      if (port) resolve(port);
      else console.log(line);
    });
  });
}

function startMetro(expoArguments, apiUrl, stdio) {
  const env = { ...environment, EXPO_PUBLIC_API_URL: apiUrl };
  startChild(process.execPath, [EXPO_CLI, 'start', ...expoArguments], { env, stdio }).on('exit', stopChildren);
}

async function waitForMetro(port) {
  const isAnswering = () =>
    fetch(`http://localhost:${port}/status`).then(
      (response) => response.ok,
      () => false,
    );
  while (!isStopping && !(await isAnswering())) await sleep(METRO_POLL_INTERVAL_MS);
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

console.log('Starting the server. The first run also compiles it and seeds the database.');
const apiPort = await startServer();
if (apiPort && !isStopping) {
  const { METRO_PORT, PREVIEW_PORT } = environment;
  const lanAddress = findLanAddress();
  const loopbackApiUrl = `http://127.0.0.1:${apiPort}`;
  const phoneApiUrl = environment.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${apiPort}`;

  startMetro(['--port', PREVIEW_PORT, '--localhost', 'dev/preview'], loopbackApiUrl, ['ignore', 'ignore', 'inherit']);
  startMetro(['--port', METRO_PORT, '--dev-client'], phoneApiUrl, 'inherit');
  await Promise.all([waitForMetro(PREVIEW_PORT), waitForMetro(METRO_PORT)]);
  if (!isStopping)
    console.log(`
  Browser preview      http://localhost:${PREVIEW_PORT}
  Metro for the phone  http://${lanAddress}:${METRO_PORT}
  API                  ${loopbackApiUrl} (the phone uses ${phoneApiUrl})

  Ctrl-C stops everything.
`);
}
