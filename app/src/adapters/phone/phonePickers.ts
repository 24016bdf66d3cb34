import { errorCodes, isErrorWithCode, pick, releaseSecureAccess } from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { UserError } from '../../domain/errors';
import type { PickedFile, Pickers } from '../../ports/Pickers';
import { fileAt, folderAt } from './files/locations';
import { copyTo, fileSink, fileSource, moveTo, remove } from './files/nativeFiles';
import { writing } from './files/writing';

const CANCELLED = [errorCodes.OPERATION_CANCELED, 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

// Any other quality or representation has the picker encode each photo again.
const ORIGINALS: ImagePickerOptions = {
  mediaTypes: ['images', 'videos'],
  allowsMultipleSelection: true,
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

export const phonePickers: Pickers = {
  async pickMedia() {
    const inUse = new Set(pickerCopies().map(({ uri }) => uri));
    try {
      const { assets } = await writing(() => launchImageLibraryAsync(ORIGINALS));
      return (assets ?? []).map(({ uri, fileName }) =>
        // Android hands over the user's own file when it cannot tell its kind.
        (uri.startsWith('file:') ? pickedCopy : pickedInPlace)(uri, fileName),
      );
    } catch (cause) {
      // The picker gives up at the first item that it cannot copy, and leaves those before it.
      for (const copy of pickerCopies()) if (!inUse.has(copy.uri)) await remove(copy);
      if (cause instanceof UserError) throw cause;
      throw new UserError(
        'One of those items is damaged or could not be downloaded, so none came in. Try them in smaller groups.',
        { cause },
      );
    }
  },

  // Not expo-file-system's picker, which on iOS first copies the whole file into the app.
  async pickFile() {
    const picked = await pick({ mode: 'open' }).catch(nullIfCancelled);
    return picked && pickedInPlace(picked[0].uri, picked[0].name);
  },

  async pickDestination(suggestedName, mimeType) {
    const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
    return folder && writing(() => fileSink(folder.createFile(freeName(suggestedName, folder), mimeType)));
  },
};

function nullIfCancelled(failure: unknown): null {
  if (isErrorWithCode(failure) && CANCELLED.includes(failure.code)) return null;
  throw failure;
}

function pickerCopies() {
  const folder = folderAt('ImagePicker', Paths.cache);
  return folder.exists ? folder.list() : [];
}

/** The user's own file, which is only ever read. */
function pickedInPlace(uri: string, name?: string | null): PickedFile {
  const file = new File(uri);
  return {
    name: name ?? file.name,
    size: file.size,
    modifiedAt: null,
    open: () => Promise.resolve(file).then(fileSource),
    bringTo: (path) => copyTo(file, fileAt(path)),
    release: () => releaseSecureAccess([uri]).then(() => undefined),
  };
}

function pickedCopy(uri: string, name?: string | null): PickedFile {
  return {
    ...pickedInPlace(uri, name),
    isCopied: true,
    // Each takes a new object, since one that has been moved points at its new place.
    bringTo: (path) => moveTo(new File(uri), fileAt(path)),
    release: () => remove(new File(uri)),
  };
}

/** Android numbers a repeated name by itself. iOS refuses it. */
function freeName(wanted: string, folder: Directory): string {
  let name = wanted;
  for (let copy = 2; Platform.OS === 'ios' && fileAt(name, folder).exists; copy++) {
    name = wanted.replace(/(\.[a-z]+)*$/, ` (${copy})$&`);
  }
  return name;
}
