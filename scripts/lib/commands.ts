import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const repositoryRoot = path.resolve(import.meta.dirname, '../..');
export const serverDirectory = path.join(repositoryRoot, 'server');
export const cacheDirectory = path.join(repositoryRoot, 'node_modules/.cache/klover');
export const expoCliPath = path.join(repositoryRoot, 'node_modules/expo/bin/cli');

export type Environment = Record<string, string>;

/** With these, Expo's commands need no account and no internet access. */
export const expoEnvironment: Environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Returns the command's standard output. A failure's message includes its standard error. */
export async function runCommand(
  file: string,
  args: string[],
  { cwd = repositoryRoot, env = {} }: { cwd?: string; env?: Environment } = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, {
    cwd,
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runExpo(
  projectDirectory: string,
  args: string[],
  env: Environment = {},
): Promise<string> {
  return runCommand(process.execPath, [expoCliPath, ...args], {
    cwd: path.join(repositoryRoot, projectDirectory),
    env: { ...expoEnvironment, ...env },
  });
}

export function runGo(args: string[], env: Environment = {}): Promise<string> {
  return runCommand('go', args, { cwd: serverDirectory, env });
}
