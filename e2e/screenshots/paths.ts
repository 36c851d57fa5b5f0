import path from 'node:path';

import { repositoryRoot } from '../../scripts/lib/commands.ts';

export const screenshotDirectory = path.join(repositoryRoot, 'screenshots');

export function getFeatureName(sceneFile: string): string {
  return path.basename(sceneFile, '.scenes.ts');
}
