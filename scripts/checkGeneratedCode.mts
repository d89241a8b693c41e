// Fails when the generated code differs from what the OpenAPI files produce.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';

function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith(suffix))
    .map(name => path.join(directory, name));
}

function readGeneratedFiles(): Map<string, string> {
  const filePaths = [
    ...listFiles('src/networking/generated', '.ts'),
    ...listFiles('server', '.gen.go'),
  ];
  return new Map(
    filePaths.map(filePath => [filePath, readFileSync(filePath, 'utf8')]),
  );
}

const previousFiles = readGeneratedFiles();
await execa`npm run generate`;
const changedPaths = [...readGeneratedFiles()]
  .filter(([filePath, content]) => previousFiles.get(filePath) !== content)
  .map(([filePath]) => filePath);

if (changedPaths.length > 0) {
  console.error(
    `These files were out of date and are now regenerated; commit them:\n${changedPaths.join('\n')}`,
  );
  process.exitCode = 1;
}
