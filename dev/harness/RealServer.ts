import { execFile, type ChildProcess } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort, killServerProcess, startServerProcess } from './processes';

const SERVER_DIRECTORY = resolve('server');
const PINARD_COMMAND = join(SERVER_DIRECTORY, '.venv/bin/pinard');

export interface PracticeLogins {
  id: string;
  password: string;
  emails: Record<'owner' | 'provider' | 'assistant' | 'admin', string>;
}

async function runHarnessCommand(...parameters: string[]): Promise<string[]> {
  const { stdout } = await promisify(execFile)(
    '.venv/bin/python',
    ['-m', 'dev.harness', ...parameters],
    { cwd: SERVER_DIRECTORY },
  );
  return stdout.trim().split('\n');
}

/** `pinard serve` on loopback, with a database and a directory that `dispose` removes. */
export class RealServer {
  readonly directory = mkdtempSync(join(tmpdir(), 'pinard-'));
  readonly url: string;
  /** Applies from the next start. */
  redisUrl = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';
  private readonly databaseUrls: string[];
  private child: ChildProcess | null = null;

  private constructor(
    private readonly port: number,
    private databaseUrl: string,
    private readonly unusedPractices: PracticeLogins[],
    private readonly workerCount: number,
  ) {
    this.url = `http://127.0.0.1:${port}`;
    this.databaseUrls = [databaseUrl];
  }

  static async create({ practiceCount = 1, workerCount = 1 } = {}): Promise<RealServer> {
    const [databaseUrl, ...lines] = await runHarnessCommand('create', String(practiceCount));
    const server = new RealServer(
      await findFreePort(),
      databaseUrl,
      lines.map(line => JSON.parse(line)),
      workerCount,
    );
    await server.start();
    return server;
  }

  /** An empty practice that no other caller gets. */
  takePractice(): PracticeLogins {
    const practice = this.unusedPractices.shift();
    if (!practice) {
      throw new Error('All practices are taken; raise practiceCount');
    }
    return practice;
  }

  async start(): Promise<void> {
    const workerOption = this.workerCount > 1 ? ['--workers', String(this.workerCount)] : [];
    this.child = await startServerProcess(
      `${this.url}/health`,
      PINARD_COMMAND,
      ['serve', '--port', String(this.port), ...workerOption],
      this.getEnvironment(),
    );
  }

  async kill(): Promise<void> {
    const { child } = this;
    this.child = null;
    if (child) {
      await killServerProcess(child);
    }
  }

  /** Returns the backup's address. */
  async backUp(): Promise<string> {
    await this.kill();
    const [backupUrl] = await runHarnessCommand('copy', this.databaseUrl);
    this.databaseUrls.push(backupUrl);
    await this.start();
    return backupUrl;
  }

  async restore(backupUrl: string): Promise<void> {
    await this.kill();
    this.databaseUrl = backupUrl;
    await promisify(execFile)(PINARD_COMMAND, ['finish-restore'], {
      env: { ...process.env, ...this.getEnvironment() },
    });
    await this.start();
  }

  async dispose(): Promise<void> {
    await this.kill();
    await runHarnessCommand('drop', ...this.databaseUrls);
    rmSync(this.directory, { recursive: true });
  }

  private getEnvironment(): Record<string, string> {
    return {
      DATABASE_URL: this.databaseUrl,
      REDIS_URL: this.redisUrl,
      SECRET_KEY: 'harness-only-secret-key-of-32-characters',
      FILE_STORAGE_DIR: join(this.directory, 'files'),
      PUBLIC_URL: this.url,
    };
  }
}
