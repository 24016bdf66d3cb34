import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { Asset } from 'expo-asset';

export async function loadReportFont(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(NotoSans_400Regular).uri);
  if (!response.ok) throw new Error(`The report's font did not load: ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
