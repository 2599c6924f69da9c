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

  static async create({
    practiceCount = 1,
    workerCount = 1,
    isPopulated = false,
  } = {}): Promise<RealServer> {
    const [databaseUrl, ...lines] = await runHarnessCommand(
      'create',
      String(practiceCount),
      isPopulated ? '--populated' : '--no-populated',
    );
    const server = new RealServer(
      await findFreePort(),
      databaseUrl,
      lines.map(line => JSON.parse(line)),
      workerCount,
    );
    await server.start();
    return server;
  }

  /** Loads the output of `dumpDatabase` and migrates it. */
  static async createFromDump(dumpPath: string): Promise<RealServer> {
    const [databaseUrl] = await runHarnessCommand('load', resolve(dumpPath));
    const server = new RealServer(await findFreePort(), databaseUrl, [], 1);
    await server.start();
    return server;
  }

  /** A practice that no other caller gets. */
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

  async dumpDatabase(dumpPath: string): Promise<void> {
    await promisify(execFile)('pg_dump', [
      '--format',
      'custom',
      '--no-owner',
      '--file',
      dumpPath,
      this.databaseUrl,
    ]);
  }

  /** Gathers planner statistics, as autovacuum does where it is on. */
  async analyzeDatabase(): Promise<void> {
    await promisify(execFile)('psql', ['--command', 'ANALYZE', this.databaseUrl]);
  }

  /** Follows the restore steps of docs/operators.md. */
  async restoreDatabase(dumpPath: string): Promise<void> {
    await this.kill();
    [this.databaseUrl] = await runHarnessCommand('load', dumpPath);
    this.databaseUrls.push(this.databaseUrl);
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
      REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
      SECRET_KEY: 'harness-only-secret-key-of-32-characters',
      FILE_STORAGE_DIR: join(this.directory, 'files'),
      PUBLIC_URL: this.url,
    };
  }
}
