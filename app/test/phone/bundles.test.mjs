import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { APP, run, scratchFolder } from './support.mjs';

// React Native ships no Hermes compiler for Linux on Arm.
const compiles = !(process.platform === 'linux' && process.arch === 'arm64');
const HERMES_MAGIC = 'c61fbc03c103191f';
const PRODUCT = /^\/(api\/|app\/index\.ts$|app\/assets\/|app\/src\/(?!adapters\/browser\/))(?!.*\.test\.)/;

describe('the phone bundles', () => {
  const output = scratchFolder();
  const read = (file) => fs.readFileSync(path.join(output, file));
  const exported = (platform) => JSON.parse(read('metadata.json')).fileMetadata[platform];

  before(() => {
    const options = ['--source-maps', '--max-workers', '2', ...(compiles ? [] : ['--no-bytecode'])];
    run(APP, 'expo', 'export', '-p', 'ios', '-p', 'android', '--output-dir', output, ...options);
  });

  for (const platform of ['ios', 'android']) {
    test(`${platform} compiles to Hermes bytecode`, { skip: !compiles }, () => {
      assert.equal(read(exported(platform).bundle).toString('hex', 0, 8), HERMES_MAGIC);
    });

    test(`${platform} holds the phone adapters, and no stand-in or browser adapter`, () => {
      const { sources } = JSON.parse(read(`${exported(platform).bundle}.map`));
      const ours = sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'));
      assert.ok(ours.includes('/app/src/adapters/phone/createPhonePorts.ts'));
      assert.ok(ours.includes('/app/src/adapters/phone/images/skiaPainter.ts'));
      assert.deepEqual(
        ours.filter((source) => !PRODUCT.test(source)),
        [],
      );
    });

    test(`${platform} carries one font`, () => {
      assert.equal(exported(platform).assets.filter(({ ext }) => /^[ot]tf$/.test(ext)).length, 1);
    });
  }
});
