// `npm run test:faults -- [cases] [first seed]`: random scripts on every core, until that many cases have passed.
import fc from 'fast-check';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { choices } from './actions';
import { runFaults } from './runFaults';

async function runSeed(seed) {
  let cases = 0;
  const scripts = fc.array(choices, { minLength: 2, maxLength: 5 });
  const property = fc.asyncProperty(scripts, async (script) => void (cases = await runFaults(script)));
  await fc.assert(property, { seed, numRuns: 1, unbiased: true });
  process.send(cases);
}

async function runAll(wanted = 10_000, firstSeed = 1) {
  let [passed, seed] = [0, firstSeed];
  const workers = Array.from({ length: os.availableParallelism() }, () => fork(__filename, ['worker']));
  process.once('exit', () => workers.forEach((worker) => worker.kill()));
  await Promise.all(
    workers.map(async (worker) => {
      worker.once('exit', (code) => code === 0 || process.exit(1));
      while (passed < wanted) {
        worker.send(seed++);
        const [cases] = await once(worker, 'message');
        console.log(`${(passed += cases)} cases`);
      }
      worker.disconnect();
    }),
  );
  console.log(`All ${passed} cases passed, in the scripts of seeds ${firstSeed} to ${seed - 1}.`);
}

if (process.argv[2] === 'worker') process.on('message', runSeed);
else void runAll(...process.argv.slice(2).map(Number));
