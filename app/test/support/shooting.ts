import { screen, waitFor } from '@testing-library/react-native';
import { launch, press, quit, withLibrary } from './launch';
import { originals } from './looking';
import { addProject } from './seed';

/** Launches with the projects "Other" and "Receipts", and opens Camera on "Receipts". */
export async function openCamera({ prepare, ...contents } = {}) {
  const { ports, seeded } = await launch({
    async seed(app) {
      const other = await addProject(app, 'Other');
      const project = await addProject(app, 'Receipts', contents);
      await app.library.projects.markUsed(project.id);
      await prepare?.(app);
      return { project, other };
    },
  });
  await press('Open camera');
  return { ports, camera: ports.camera, ...seeded };
}

export const settled = () => screen.findByRole('button', { name: 'Last capture', busy: false });

export const holds = (ports, project, count) =>
  waitFor(() => expect(originals(ports, project.id)).toHaveLength(count));

export async function shoot() {
  await press('Take photo');
  await settled();
}

export async function startRecording() {
  await press('Video');
  await press('Start recording');
  await screen.findByRole('timer');
}

export async function record() {
  await startRecording();
  await press('Stop recording');
  await settled();
}

/** Quits, and reads a project's rows, oldest first. */
export async function rowsOf(ports, project) {
  await quit();
  return withLibrary(ports, async ({ library }) => {
    const ids = (await library.items.ids(project.id)).reverse();
    return Promise.all(ids.map((id) => library.items.get(id)));
  });
}

export const refuse = () => Promise.reject(new Error('Refused'));

/** A `prepare` that changes how each of the camera's sessions behaves. */
export const tampering =
  (change) =>
  ({ ports }) => {
    ports.camera.tamper = (session) => ({ ...session, ...change(session, ports) });
  };
