import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const [folder = '', ...rest] = process.argv.slice(2);

if (!existsSync(folder)) {
  console.error('Usage: npm run test:samples -- <folder of sample files>');
  process.exit(2);
}

const { status } = spawnSync('npx', ['playwright', 'test', '-c', 'e2e', '--project=samples', ...rest], {
  stdio: 'inherit',
  env: { ...process.env, SAMPLES: path.resolve(folder) },
});
process.exit(status ?? 1);
