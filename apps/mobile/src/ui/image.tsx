import { Image as ExpoImage } from 'expo-image';
import { layout } from './layout';

export type ImageProps = { uri: string; placeholderUri?: string; label: string };

export function Image({ uri, placeholderUri, label }: ImageProps) {
  return (
    <ExpoImage
      source={uri}
      placeholder={placeholderUri}
      placeholderContentFit="contain"
      recyclingKey={uri}
      contentFit="contain"
      accessibilityLabel={label}
      accessible={label !== ''}
      style={layout.fill}
    />
  );
}
