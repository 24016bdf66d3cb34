import fs from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? onPath.find((file) => fs.existsSync(file));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

const FEATURES_THAT_CALL_OUT =
  'AimEnabled,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch';
/** Each new window would load these as pages of their own. */
const ADDRESS_BAR_FEATURES = 'WebUIOmniboxPopup,WebUIOmniboxAimPopup';

const QUIET = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
  // This replaces Playwright's own list.
  `--disable-features=${FEATURES_THAT_CALL_OUT},${ADDRESS_BAR_FEATURES},PaintHolding,LensOverlay`,
];

export function chromiumOptions(extraArguments: string[] = []) {
  // Without a UTF-8 locale, Chromium drops a download's name if it is not ASCII.
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  return { executablePath: findChromium(), args: [...QUIET, ...extraArguments], env };
}
