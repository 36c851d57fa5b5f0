import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, rmSync } from 'node:fs';
import path from 'node:path';

import { repositoryRoot, type Environment } from '../../scripts/lib/commands.ts';
import { isRunning } from '../../scripts/lib/devServer.ts';
import { waitUntil } from './waiting.ts';

const logDirectory = path.join(repositoryRoot, 'node_modules/.cache/klover/faults/logs');
rmSync(logDirectory, { recursive: true, force: true });
mkdirSync(logDirectory, { recursive: true });

interface ServiceOptions {
  /** Also names the log file. */
  name: string;
  file: string;
  args?: string[];
  /** Apart from `PATH`, the process inherits no variable. */
  env?: Environment;
  isReady: () => Promise<boolean>;
}

/** A child process that can be stopped and started again. It is killed when this process exits. */
export class Service {
  readonly name: string;

  private readonly options: ServiceOptions;
  private child: ChildProcess | undefined;

  constructor(options: ServiceOptions) {
    this.name = options.name;
    this.options = options;
    process.prependListener('exit', () => this.child?.kill('SIGKILL'));
  }

  /** Starts the process unless it is running, and resolves when it is ready. */
  async start(): Promise<void> {
    const logPath = path.join(logDirectory, `${this.name}.log`);
    const child = this.child && isRunning(this.child) ? this.child : await this.spawnChild(logPath);
    await waitUntil(`${this.name} is ready`, () => {
      if (!isRunning(child)) throw new Error(`${this.name} exited at startup. See ${logPath}.`);
      return this.options.isReady();
    });
  }

  /** Returns the exit code, which is null if `signal` ended the process. */
  async stop(signal: 'SIGTERM' | 'SIGKILL'): Promise<number | null> {
    const { child } = this;
    if (!child) throw new Error(`${this.name} has not been started.`);
    child.kill(signal);
    await waitUntil(`${this.name} exits`, () => !isRunning(child));
    return child.exitCode;
  }

  private async spawnChild(logPath: string): Promise<ChildProcess> {
    const { file, args = [], env } = this.options;
    const logFile = openSync(logPath, 'a');
    this.child = spawn(file, args, {
      env: { ...env, PATH: process.env.PATH, NODE_ENV: 'production' },
      stdio: ['ignore', logFile, logFile],
    });
    closeSync(logFile);
    await once(this.child, 'spawn');
    return this.child;
  }
}
