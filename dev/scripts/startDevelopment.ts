/** Starts the development server, then Metro: for the browser, or with `--phone` for a phone. */
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { getServerPort } from '../ports';
import { findUv } from './prerequisites';

const POLL_INTERVAL_MS = 300;

const isForPhone = process.argv.includes('--phone');
const appPort = Number(process.env.APP_PORT ?? 8081);
const serverPort = getServerPort(appPort);
const childProcesses: ChildProcess[] = [];

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('No LAN address found; set EXPO_PUBLIC_API_URL.');
  return lanInterface.address;
}

/** The first child process to exit ends this script, and with it the other one. */
function startProcess(command: string, args: string[], options: SpawnOptions): void {
  const child = spawn(command, args, options).on('exit', (exitCode) => process.exit(exitCode ?? 1));
  childProcesses.push(child);
}

function startServer(): void {
  const host = isForPhone ? '0.0.0.0' : '127.0.0.1';
  const serverArguments = ['-m', 'dev.server', '--host', host, '--port', String(serverPort)];
  startProcess(findUv(), ['run', '--directory', 'server', 'python', ...serverArguments], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function waitForServer(): Promise<void> {
  while (!(await fetch(`http://127.0.0.1:${serverPort}/health`).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function startMetro(apiUrl: string): void {
  const targetArguments = isForPhone ? ['--dev-client'] : ['--web'];
  const expoArguments = ['start', ...targetArguments, '--port', String(appPort)];
  startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: isForPhone ? '.' : 'dev',
    stdio: 'inherit',
    env: {
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}

async function startDevelopment(): Promise<void> {
  process.on('exit', () => childProcesses.forEach((child) => child.kill()));
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());

  const apiUrl = isForPhone
    ? (process.env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${serverPort}`)
    : `http://localhost:${serverPort}`;
  startServer();
  await waitForServer();
  console.log(`Server: ${apiUrl}`);
  if (!isForPhone) console.log(`App: http://localhost:${appPort}`);
  startMetro(apiUrl);
}

void startDevelopment();
