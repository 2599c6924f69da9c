import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 120_000;

// A signal's default action skips the exit listeners that stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => process.exit(1));
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function waitUntil(
  description: string,
  isDone: () => Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after timeoutMs=${timeoutMs} waiting until ${description}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** Starts a server in a process group of its own and waits until `url` answers. */
export async function startServerProcess(
  url: string,
  command: string,
  parameters: string[],
  environment: Record<string, string> = {},
): Promise<ChildProcess> {
  const child = spawn(command, parameters, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', process.env.SERVER_LOG ? 'inherit' : 'ignore'],
    detached: true,
  });
  const killOnExit = (): boolean => process.kill(-Number(child.pid), 'SIGKILL');
  process.once('exit', killOnExit);
  child.once('exit', () => process.off('exit', killOnExit));
  await waitUntil(`${url} answers`, async () => {
    if (child.exitCode !== null) {
      throw new Error(
        `${command} exited with code=${child.exitCode}; set SERVER_LOG=1 for its log`,
      );
    }
    return fetch(url).then(
      () => true,
      () => false,
    );
  });
  return child;
}

export async function killServerProcess(child: ChildProcess): Promise<void> {
  const exit = once(child, 'exit');
  process.kill(-Number(child.pid), 'SIGKILL');
  await exit;
}
