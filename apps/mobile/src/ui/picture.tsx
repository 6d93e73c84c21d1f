import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { absoluteUrl } from '@/api/absolute-url';
import { Image } from './image';
import { radius, useColors } from './theme';

type Props = {
  url: string;
  size?: number;
  label?: string;
  placeholderUrl?: string;
  style?: StyleProp<ViewStyle>;
};

/** One of the server's pictures on its tile. Without a `label` it is decoration beside a name. */
export function Picture({ url, size, label = '', placeholderUrl, style }: Props) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: useColors().picture }, style]}>
      {url ? (
        <Image
          uri={absoluteUrl(url)}
          placeholderUri={placeholderUrl && absoluteUrl(placeholderUrl)}
          label={label}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.md, overflow: 'hidden' } });
