import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openLibrary } from '../../src/library/openLibrary';
import { contents } from '../support/contents';
import { perform } from './actions';
import { FAULT_KINDS, faultyPorts, InjectedFault } from './faultyPorts';
import { Model } from './Model';

/** An unlocked project with three photos, and a locked one with two, of which one is edited. */
const OPENING = [
  ...[false, true].map((spread) => ({ action: 'create', project: 0, spread })),
  ...[0, 0, 0, 1, 1].map((project) => ({ action: 'capture', project })),
  { action: 'edit', project: 1, mask: 0 },
];

/** More than the calls of a start that has something to finish. */
const CALLS_IN_A_START = 71;

function counter(count) {
  const idOf = (number) => `id-${String(number).padStart(4, '0')}`;
  return {
    peek: () => idOf(count),
    newId: () => idOf(count++),
    now: () => new Date(Date.UTC(2025, 0, 10 * count)),
  };
}

/** Starts the app, does these things until it is stopped, and ends it. Gives the number of calls made. */
async function live(root, model, ids, script, fault) {
  const { ports, state, endOutage } = faultyPorts(root, { fault, ...ids });
  const library = await openLibrary(ports, () => undefined);
  try {
    await library.recovered;
    let projects = await contents(library);
    for (const choice of script) {
      state.armed = true;
      await perform({ library, ports, state, model, ids }, projects, choice).catch((failure) => {
        if (!(failure instanceof InjectedFault)) throw failure;
      });
      state.armed = false;
      endOutage();
      if (state.stopped) break;
      projects = await contents(library);
      model.checkRows(projects);
    }
    return state.calls;
  } finally {
    await library.close();
  }
}

async function startAndStop(root, ids, at) {
  const { ports, state } = faultyPorts(root, { fault: { kind: 'stop', at }, ...ids });
  state.armed = true;
  const library = await openLibrary(ports, () => undefined).catch((failure) => {
    if (!state.stopped) throw failure;
  });
  await library?.recovered;
  await library?.close();
}

async function restartAndCheck(root, model, ids) {
  const library = await openLibrary(faultyPorts(root, ids).ports, () => undefined);
  try {
    await library.recovered;
    await model.checkAll(library, root);
  } finally {
    await library.close();
  }
}

/**
 * Runs the script once for each kind of fault at each of its file and database calls, and checks the
 * library after a restart. At every other call, a first restart is stopped too. Gives the number of cases.
 * With `every`, it runs only one case in that many.
 */
export async function runFaults(script, { every = 1 } = {}) {
  const folder = fs.mkdtempSync(
    path.join(fs.existsSync('/dev/shm') ? '/dev/shm' : os.tmpdir(), 'photo-organizer-'),
  );
  const [opened, root] = [path.join(folder, 'opened'), path.join(folder, 'case')];
  const opening = new Model();

  async function runCase(fault) {
    fs.rmSync(root, { recursive: true, force: true });
    fs.cpSync(opened, root, { recursive: true });
    const [model, ids] = [opening.copy(), counter(100)];
    try {
      const calls = await live(root, model, ids, script, fault);
      if (fault?.at % 2)
        await startAndStop(
          root,
          ids,
          (fault.at * 29 + FAULT_KINDS.indexOf(fault.kind) * 17) % CALLS_IN_A_START,
        );
      await restartAndCheck(root, model, ids);
      return calls;
    } catch (cause) {
      throw new Error(`With ${JSON.stringify(fault ?? 'no fault')}: ${cause.message}`, { cause });
    }
  }

  try {
    await live(opened, opening, counter(0), OPENING);
    const calls = await runCase();
    const faults = Array.from({ length: calls }, (_, at) => FAULT_KINDS.map((kind) => ({ kind, at })))
      .flat()
      .filter((_, index) => index % every === 0);
    for (const fault of faults) await runCase(fault);
    return faults.length;
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}
