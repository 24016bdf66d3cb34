import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function loadReportFont(): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(NotoSans_400Regular).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
