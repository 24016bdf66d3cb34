import type { Files } from '../../ports/Files';
import type { Share } from '../../ports/Share';
export const createBrowserShare: (files: Files) => Share = () => ({}) as Share;
