import type { Files } from '../../ports/Files';
import type { Pickers } from '../../ports/Pickers';
export const createBrowserPickers: (files: Files) => Pickers = () => ({}) as Pickers;
