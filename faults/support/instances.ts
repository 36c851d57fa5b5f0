import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { cacheDirectory, runGo } from '../../scripts/lib/commands.ts';
import { findStablePort, HOST } from './ports.ts';
import { Service } from './Service.ts';

export type Instance = Awaited<ReturnType<typeof startInstance>>;

export const sessionSecret = randomBytes(32).toString('hex');
export const platformApiKey = randomBytes(32).toString('hex');

const binaryPath = path.join(cacheDirectory, 'faults/server');

interface InstanceSettings {
  DATABASE_URL: string;
  REDIS_URL: string;
  PUSH_RELAY_URL: string;
  FILES_DIRECTORY: string;
}

export async function buildServer(): Promise<void> {
  await runGo(['build', '-o', binaryPath, './cmd/server']);
}

/** Starts the production server. No test signs in or reports, so it calls neither Google nor SMTP. */
export async function startInstance(name: string, settings: InstanceSettings) {
  const port = await findStablePort();
  const metricsAddress = `${HOST}:${await findStablePort()}`;
  const url = `http://${HOST}:${port}`;

  async function isReady(): Promise<boolean> {
    const response = await fetch(`${url}/readyz`, { method: 'HEAD' }).catch(() => null);
    return response?.ok ?? false;
  }

  /** Returns the value of a Prometheus metric that has no labels. */
  async function getMetric(metricName: string): Promise<number> {
    const text = await (await fetch(`http://${metricsAddress}/metrics`)).text();
    const match = new RegExp(`^${metricName} (.+)$`, 'm').exec(text);
    if (!match) throw new Error(`${name} has no metric ${metricName}.`);
    return Number(match[1]);
  }

  const env = {
    ...settings,
    HTTP_ADDRESS: `${HOST}:${port}`,
    METRICS_ADDRESS: metricsAddress,
    SESSION_SECRET: sessionSecret,
    PLATFORM_API_KEYS: platformApiKey,
    GOOGLE_CLIENT_IDS: 'unused.apps.googleusercontent.com',
    IOS_BUNDLE_ID: 'no.klover.app',
    SMTP_HOST: HOST,
    SMTP_PORT: String(await findStablePort()),
    MAIL_FROM: 'server@example.com',
    REPORT_MAIL_TO: 'review@example.com',
  };
  const service = new Service({ name, file: binaryPath, env, isReady });
  await service.start();
  return { service, port, url, getMetric };
}
