// Regenerates the code that comes from openapi.yaml, and fails if that changes it.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_FILES = ['server/api/api.gen.go', 'src/services/schema.d.ts'];

const readFiles = () => GENERATED_FILES.map((file) => readFileSync(file, 'utf8'));

const contentsBefore = readFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });
const contentsAfter = readFiles();

const staleFiles = GENERATED_FILES.filter((_, index) => contentsBefore[index] !== contentsAfter[index]);
if (staleFiles.length > 0) {
  console.error(`Out of date with openapi.yaml, and now regenerated: ${staleFiles.join(', ')}`);
  process.exitCode = 1;
}
