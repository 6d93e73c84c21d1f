import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { absoluteUrl } from '@/api/request';
import { layout } from './layout';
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
      <Image
        source={url ? absoluteUrl(url) : null}
        placeholder={placeholderUrl && absoluteUrl(placeholderUrl)}
        placeholderContentFit="contain"
        recyclingKey={url}
        contentFit="contain"
        accessibilityLabel={label}
        accessible={label !== ''}
        style={layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.md, overflow: 'hidden' } });
