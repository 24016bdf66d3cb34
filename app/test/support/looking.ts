import { screen, waitFor } from '@testing-library/react-native';
import path from 'node:path';
import { filesUnder } from '../standIns/nodeFiles';

export const TILE = /^(Photo|Video), /;

/** Every picture and video that is mounted, seen or not. */
export const pictures = () => screen.queryAllByTestId(/^media-/, { includeHiddenElements: true });

export const names = (pattern) =>
  screen.queryAllByRole(/button|checkbox/, { name: pattern }).map(({ props }) => props.accessibilityLabel);

export const originals = ({ root }, projectId = '') =>
  filesUnder(path.join(root, 'media', projectId)).filter((file) => !file.endsWith('.json'));

export const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const mediaFiles = ({ root }) => filesUnder(root).filter((file) => /\.(jpg|mp4)$/.test(file));
