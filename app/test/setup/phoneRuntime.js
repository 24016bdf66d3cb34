// Takes away what Hermes lacks, so that a dependency which needs it fails here and not on a phone.
const { globals, members } = require('../../phone-missing.json');

// Test doubles that stand for native code still need these.
globalThis.nodeOnly = Object.fromEntries(globals.map((name) => [name, globalThis[name]]));
require('node-sqlite3-wasm');

const blank = (owner, name) =>
  Object.defineProperty(owner, name, { value: undefined, configurable: true, writable: true });

for (const name of globals) blank(globalThis, name);
for (const member of members) {
  const path = member.split('.');
  const name = path.pop();
  blank(
    path.reduce((owner, key) => owner[key], globalThis),
    name,
  );
}
