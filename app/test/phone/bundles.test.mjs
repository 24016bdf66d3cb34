import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { APP, run, scratchFolder } from './support.mjs';

// React Native ships no Hermes compiler for Linux on Arm.
const compiles = !(process.platform === 'linux' && process.arch === 'arm64');
const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC = 'c61fbc03c103191f';
const PRODUCT = /^\/(api\/|app\/index\.ts$|app\/assets\/|app\/src\/(?!adapters\/browser\/))(?!.*\.test\.)/;

describe('the phone bundles', () => {
  const output = scratchFolder();

  // Side by side, because one export runs Hermes' compiler for one platform at a time.
  before(() => {
    const options = ['--source-maps', '--max-workers', '1', ...(compiles ? [] : ['--no-bytecode'])];
    const exportFor = (platform) =>
      run(APP, 'expo', 'export', '-p', platform, '--output-dir', path.join(output, platform), ...options);
    return Promise.all(PLATFORMS.map(exportFor));
  });

  for (const platform of PLATFORMS) {
    const read = (file) => fs.readFileSync(path.join(output, platform, file));
    const exported = () => JSON.parse(read('metadata.json')).fileMetadata[platform];

    test(`${platform} compiles to Hermes bytecode`, { skip: !compiles }, () => {
      assert.equal(read(exported().bundle).toString('hex', 0, 8), HERMES_MAGIC);
    });

    test(`${platform} holds the phone adapters, and no stand-in or browser adapter`, () => {
      const { sources } = JSON.parse(read(`${exported().bundle}.map`));
      const ours = sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'));
      assert.ok(ours.includes('/app/src/adapters/phone/createPhonePorts.ts'));
      assert.ok(ours.includes('/app/src/adapters/phone/images/skiaPainter.ts'));
      assert.deepEqual(
        ours.filter((source) => !PRODUCT.test(source)),
        [],
      );
    });

    test(`${platform} carries one font`, () => {
      assert.equal(exported().assets.filter(({ ext }) => /^[ot]tf$/.test(ext)).length, 1);
    });
  }
});
