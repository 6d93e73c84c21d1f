import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { maxContentWidth, radius, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

type Props = { name: string; urls: string[]; thumbnailUrl: string };

/** The width of the gallery's pages and the side of their pictures, guessed from the window until measured. */
export function useGallerySize(measuredWidth?: number) {
  const window = useWindowDimensions();
  const width = measuredWidth ?? Math.min(window.width, maxContentWidth) - 2 * space.lg;
  return { width, size: Math.min(width, window.height * 0.3, 360) };
}

export function Gallery({ name, urls, thumbnailUrl }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [measuredWidth, setWidth] = useState<number>();
  const { width, size } = useGallerySize(measuredWidth);
  const [shown, setShown] = useState(0);
  const pager = useRef<ScrollView>(null);
  const several = urls.length > 1;
  return (
    <View
      style={styles.gallery}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        scrollEnabled={several}
        tabIndex={several ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, index) => (
          <View key={url} style={{ width, alignItems: 'center' }}>
            <Picture
              url={url}
              label={name}
              placeholderUrl={index === 0 && url !== thumbnailUrl ? thumbnailUrl : undefined}
              size={size}
            />
          </View>
        ))}
      </ScrollView>
      {several && (
        <Row wrap>
          {urls.map((url, index) => (
            <Touchable
              key={url}
              aria-label={t('catalog.pictureOf', { number: index + 1, total: urls.length })}
              onPress={() => pager.current?.scrollTo({ x: index * width })}
              style={[styles.thumbnail, { borderColor: index === shown ? colors.primary : 'transparent' }]}
            >
              <Picture url={url} size={48} />
            </Touchable>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: space.sm },
  thumbnail: { borderWidth: 2, borderRadius: radius.md + 2 },
});
