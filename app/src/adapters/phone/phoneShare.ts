import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ShareSheet from 'react-native-share';
import { firstValueFrom, race } from 'rxjs';
import type { Share } from '../../ports/Share';
import { fileAt, folderAt } from './files/locations';
import { moveTo, remove } from './files/nativeFiles';
import { returns$ } from './returns';

// In the cache, which is the only folder of ours that react-native-share lets an Android receiver read.
const OUTGOING = 'Outgoing';

// These would ask for the photo library and the contacts.
const ACTIVITIES_THAT_NEED_ACCESS = [
  'com.apple.UIKit.activity.SaveToCameraRoll',
  'com.apple.UIKit.activity.AssignToContact',
];

export const phoneShare: Share = {
  async send(files) {
    const folder = folderAt(`${OUTGOING}/${randomUUID()}`, Paths.cache);
    let mayBeReadLater = false;
    try {
      for (const { path, name } of files) await moveTo(fileAt(path), fileAt(name, folder));
      const urls = files.map(({ name }) => fileAt(name, folder).uri);
      const answer = ShareSheet.open({
        // Many Android apps take one file but not a list, even a list of one.
        ...(urls.length === 1 ? { url: urls[0], type: files[0]?.mimeType } : { urls }),
        excludedActivityTypes: ACTIVITIES_THAT_NEED_ACCESS,
        failOnCancel: false,
      });
      // On Android the library never answers if the receiver ends with a result code of its own.
      await (Platform.OS === 'android' ? firstValueFrom(race(answer, returns$)) : answer);
      // Android answers before the receiver has read anything, and may call a share dismissed that was not.
      mayBeReadLater = Platform.OS === 'android';
    } finally {
      if (!mayBeReadLater) await remove(folder);
    }
  },
  sweep: () => remove(folderAt(OUTGOING, Paths.cache)),
};
