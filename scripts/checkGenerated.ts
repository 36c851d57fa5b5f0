// Runs the generators, and fails if they change a file.
import { globSync, readFileSync } from 'node:fs';

import { runCommand } from './lib/commands.ts';

function readGeneratedFiles() {
  const paths = globSync('{src,e2e,server}/**/*.gen.{ts,go}');
  return new Map(paths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
await runCommand('npm', ['run', 'generate']);
for (const [filePath, content] of readGeneratedFiles()) {
  if (content === previousFiles.get(filePath)) continue;
  console.error(`${filePath} was out of date and has been regenerated.`);
  process.exitCode = 1;
}
