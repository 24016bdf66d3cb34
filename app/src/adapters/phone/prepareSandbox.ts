import { mkdir, readDir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { Paths } from 'expo-file-system';
import { plainPath } from './files/locations';

/** The names under which libraries and the system hold a picture on its way to us. */
const PASSING_COPY = /^(ImageManipulator|ImagePicker|VisionCamera_|CameraX)|NSItemProvider/;

/** Keeps all that the app stores out of iCloud, and removes the copies that a crash left behind. */
export async function prepareSandbox(): Promise<void> {
  // The flag covers whatever the folder holds. Android ignores it, and has rules in its manifest.
  await mkdir(plainPath(Paths.document), { NSURLIsExcludedFromBackupKey: true });
  await Promise.allSettled([plainPath(Paths.cache), TemporaryDirectoryPath].map(removePassingCopies));
}

async function removePassingCopies(folder: string) {
  const copies = (await readDir(folder)).filter(({ name }) => PASSING_COPY.test(name));
  await Promise.allSettled(copies.map(({ path }) => unlink(path)));
}
