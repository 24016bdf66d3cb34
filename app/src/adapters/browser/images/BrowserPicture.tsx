import { View } from 'react-native';
import type { PictureProps } from '../../../ports/Picture';

/** Not expo-image, which here renders three times for each picture and forces a layout. A grid feels that. */
export function BrowserPicture({ uri, contentFit, onError, style, testID }: PictureProps) {
  return (
    <View testID={testID} style={style}>
      <img
        src={uri}
        alt=""
        draggable={false}
        onError={onError}
        style={{ width: '100%', height: '100%', borderRadius: 'inherit', objectFit: contentFit }}
      />
    </View>
  );
}
