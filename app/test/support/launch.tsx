import { act, cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createApp } from '../../src/createApp';
import { openLibrary } from '../../src/library/openLibrary';
import { testPorts } from './testPorts';

jest.mock('expo-video', () => require('../standIns/expoVideo'));

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
configure({ asyncUtilTimeout: 10_000 });

let openConnections = 0;

/** Counts connections, so that a test can wait for the app to let go of its database. */
function counted(sql) {
  return {
    ...sql,
    async open(onWaiting) {
      const connection = await sql.open(onWaiting);
      openConnections++;
      return { ...connection, close: () => connection.close().finally(() => openConnections--) };
    },
  };
}

export async function quit() {
  await cleanup();
  await waitFor(() => expect(openConnections).toBe(0));
}

afterEach(async () => {
  // RxDB would wait for ever on a fake timer that was dropped.
  if ('clock' in setTimeout) await pass(100);
  jest.useRealTimers();
  jest.restoreAllMocks();
  return quit();
});

/** Opens an install's library while the app is not running, to fill it or to look into it. */
export async function withLibrary(ports, visit) {
  const library = await openLibrary(ports, () => undefined);
  try {
    await library.recovered;
    return await visit({ library, ports });
  } finally {
    await library.close();
  }
}

/** Starts the whole app and waits for Projects. Launch again with the same ports to restart it. */
export async function launch({ ports = testPorts(), seed } = {}) {
  await quit();
  const seeded = seed && (await withLibrary(ports, seed));
  const App = createApp({ ...ports, sql: counted(ports.sql) });
  await render(<App />);
  await find('New project');
  return { ports, seeded };
}

const CONTROLS = /^(button|radio|switch|checkbox|link)$/;

export const find = (name) => screen.findByRole(CONTROLS, { name });

/** Presses the enabled control with each name. Where a dialog repeats a name, the dialog's is last. */
export async function press(...names) {
  for (const name of names)
    await fireEvent.press((await screen.findAllByRole(CONTROLS, { name, disabled: false })).at(-1));
}

export async function type(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const enterPhase = (ports, ...phases) => act(() => ports.lifecycle.enter(...phases));

/** Under fake timers. */
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
