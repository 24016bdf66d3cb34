import fs from 'node:fs';
import path from 'node:path';
import { tempFolder } from '../support/tempFolder';
import { fileSink, fileSource } from './nodeFiles';

/** `offered` is the path of a file, or `{ name, bytes, modifiedAt }`. */
export function pickedFile(files, offered) {
  const { name = path.basename(offered), bytes, modifiedAt = null } = offered;
  const file = bytes ? path.join(tempFolder(), 'picked') : offered;
  if (bytes) fs.writeFileSync(file, bytes);
  const picked = {
    name,
    modifiedAt,
    size: fs.statSync(file).size,
    released: false,
    open: async () => fileSource(file),
    async bringTo(target) {
      await files.write(target, fs.readFileSync(file));
      picked.open = () => Promise.reject(new Error(`${name} has been moved`));
    },
    async release() {
      picked.released = true;
    },
  };
  return picked;
}

/**
 * The next pick gives what was last passed to `offer`, and without an offer the user cancels.
 * Each destination is a real file outside the app, listed in `saved` as `{ name, mimeType, path }`.
 */
export function standInPickers({ files }) {
  let offered = [];
  const pickers = {
    saved: [],
    cancelsSaving: false,
    offer: (...offers) => [...(offered = offers.map((offer) => pickedFile(files, offer)))],
    pickMedia: async () => offered.splice(0),
    pickFile: async () => offered.splice(0)[0] ?? null,
    async pickDestination(name, mimeType) {
      if (pickers.cancelsSaving) return null;
      pickers.saved.push({ name, mimeType, path: path.join(tempFolder(), name) });
      return fileSink(pickers.saved.at(-1).path);
    },
  };
  return pickers;
}
