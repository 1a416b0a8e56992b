import type { Item } from '@kitwarden/contract/items';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { Icon } from '../common/icon';
import { Touchable } from '../common/touchable';
import { StoredPhoto } from '../files/photos';

const DOT_SIZE = 6;
const ACTIVE_DOT_WIDTH = 16;

interface PageDotProps {
  index: number;
  /** The scroll position in pages. */
  position: SharedValue<number>;
}

function PageDot({ index, position }: PageDotProps): ReactElement {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => {
    const distance = Math.min(Math.abs(position.get() - index), 1);
    return {
      width: interpolate(distance, [0, 1], [ACTIVE_DOT_WIDTH, DOT_SIZE]),
      opacity: interpolate(distance, [0, 1], [1, 0.4]),
    };
  });
  return (
    <Animated.View
      style={[styles.dot, { backgroundColor: colors.accent }, animatedStyle]}
    />
  );
}

export function PhotoCarousel({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const [{ width, height }, setPageSize] = useState({ width: 0, height: 0 });
  const position = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    position.set(contentOffset.x / Math.max(width, 1));
  });

  function renderPage({
    item: fileKey,
    index,
  }: {
    item: string;
    index: number;
  }): ReactElement {
    return (
      <Touchable
        aria-label={t('files.photoNumber', { number: index + 1 })}
        onPress={() =>
          navigation.navigate('Photo', { itemId: item.id, photoIndex: index })
        }
        style={[styles.page, { width, height }]}
      >
        <Icon name="image" size={48} color="secondaryText" />
        <StoredPhoto fileKey={fileKey} variant="thumbnail" />
        <StoredPhoto fileKey={fileKey} variant="original" />
      </Touchable>
    );
  }

  return (
    <View
      onLayout={event => setPageSize(event.nativeEvent.layout)}
      style={[styles.frame, { backgroundColor: colors.surface }]}
    >
      {width > 0 && (
        <Animated.FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={item.photoKeys}
          keyExtractor={fileKey => fileKey}
          renderItem={renderPage}
          // Only the visible photo and its neighbours are downloaded in full.
          initialNumToRender={1}
          windowSize={3}
          onScroll={handleScroll}
        />
      )}
      {item.photoKeys.length > 1 && (
        <View style={[styles.dots, { backgroundColor: colors.page }]}>
          {item.photoKeys.map((fileKey, index) => (
            <PageDot key={fileKey} index={index} position={position} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 3 / 2, borderRadius: RADIUS.card, overflow: 'hidden' },
  page: { alignItems: 'center', justifyContent: 'center' },
  dots: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    padding: 6,
    borderRadius: RADIUS.pill,
  },
  dot: { height: DOT_SIZE, borderRadius: RADIUS.pill },
});
