import { Directory, File, Paths } from 'expo-file-system';

// expo-file-system's own joining leaves [, ] and | unescaped, and Android refuses such an address.
const escaped = (path: string) => path.split('/').map(encodeURIComponent).join('/');

export const fileAt = (path: string, base = Paths.document) => new File(base.uri + escaped(path));

export const folderAt = (path: string, base = Paths.document) => new Directory(base.uri + escaped(path));

/** Expo's modules speak in `file://` addresses; VisionCamera and react-native-fs in plain paths. */
export const plainPath = ({ uri }: File | Directory) => decodeURIComponent(uri.replace('file://', ''));

export const fileAtPlainPath = (path: string) => new File(`file://${escaped(path)}`);
