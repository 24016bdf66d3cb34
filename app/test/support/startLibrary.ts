import fs from 'node:fs';
import path from 'node:path';
import { editDrawing } from '../../src/domain/editDrawing';
import { openLibrary } from '../../src/library/openLibrary';
import { filesUnder } from '../standIns/nodeFiles';
import { storagePorts } from '../standIns/storagePorts';
import { tempFolder } from './tempFolder';

const running = new Set();

afterEach(() => Promise.all([...running].map((app) => app.stop())));

/** A library without the screens, on a new install unless `ports` are given. It closes when the test ends. */
export async function startLibrary(ports = storagePorts(tempFolder())) {
  const app = {
    ports,
    at: (file) => path.join(ports.root, file),
    read: (file) => fs.readFileSync(app.at(file)),
    /** All but the databases. */
    files: () => filesUnder(ports.root).filter((file) => !/^(SQLite|set-aside)\//.test(file)),
    check: (progress = () => undefined) =>
      app.library.check({ signal: new AbortController().signal, progress }),

    async stop() {
      if (running.delete(app)) await app.library.close();
    },

    /** Gives what recovery tells the user. */
    async restart(whileClosed) {
      await app.stop();
      await whileClosed?.();
      app.library = await openLibrary(ports, () => undefined);
      running.add(app);
      return app.library.recovered;
    },

    /** Saves an edit that turns the photo, and gives the item as it then is. */
    async turn(item, turns = 1) {
      const edit = { turns, crop: { x: 0, y: 0, width: 1, height: 1 }, marks: [] };
      await app.library.items.saveEdit(item.id, {
        edit,
        drawing: editDrawing(item, edit, ports.images.measureText),
      });
      return app.library.items.get(item.id);
    },
  };
  await app.restart();
  return app;
}

export const selectionOf = ({ id, items }) => ({ projectId: id, ids: items.map((item) => item.id) });
