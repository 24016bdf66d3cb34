import fs from 'node:fs';
import path from 'node:path';

/** `sent` holds one list of `{ name, mimeType, bytes }` for each time the share sheet opened. */
export function standInShare({ root, files }) {
  const share = {
    sent: [],
    async send(shared) {
      const received = shared.map(({ path: file, ...rest }) => ({
        ...rest,
        bytes: fs.readFileSync(path.join(root, file)),
      }));
      for (const file of shared) await files.remove(file.path);
      share.sent.push(received);
    },
    async sweep() {},
  };
  return share;
}

const FONT = require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');

export const loadReportFont = async () => new Uint8Array(fs.readFileSync(FONT));
