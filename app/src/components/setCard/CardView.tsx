import { StackActions, useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Gallery, Post, SetCard } from '#contract';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { useCardLayout } from '../../hooks/useCardLayout';
import { useCardScroll } from '../../hooks/useCardScroll';
import { GALLERY_COLUMNS, useGalleryPlace } from '../../hooks/useGalleryPlace';
import { loadNextPage } from '../../hooks/usePaged';
import { useGallery, usePrimePost } from '../../hooks/usePosts';
import { space } from '../../styles/theme';
import { ADD_BUTTON_SPACE } from '../common/AddButton';
import { QueryFallback } from '../common/QueryFallback';
import { BlankTiles } from './BlankTiles';
import { CardBar } from './CardBar';
import { GalleryTabs } from './GalleryTabs';
import { MovingCover } from './MovingCover';
import { PostTile } from './PostTile';
import { PullSurface } from './PullSurface';

type Props = {
  card: SetCard;
  onRefresh: () => Promise<unknown>;
  gallery: Gallery;
  onSelectGallery: (gallery: Gallery) => void;
  bar: { leading: ReactNode; trailing?: ReactNode };
  /** Sits in the cover's lower corner. */
  coverAction?: ReactNode;
  identity: ReactNode;
  empty: ReactNode;
  /** Floats over the grid. */
  floating?: ReactNode;
};

const PostGrid = Animated.createAnimatedComponent(FlashList<Post>);

const MARGIN = space.lg - space.xs;

/** One scrolling page for a card, whoever looks at it: cover, identity, tabs that stay in reach, and the grid. */
export function CardView(props: Props) {
  const { card, onRefresh, gallery, onSelectGallery, bar, coverAction, identity, empty, floating } = props;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const primePost = usePrimePost();
  const { coverHeight, barHeight } = useCardLayout();
  const { items, query, refresh } = useGallery(card.user.handle, gallery);
  // Offline, a refetch would wait for the connection, with the dial turning all the while.
  const scroll = useCardScroll(() => Promise.all(isOnline ? [onRefresh(), refresh()] : []));
  const { offset, pull } = scroll;
  const grid = useRef<FlashListRef<Post>>(null);
  useScrollToTop(grid);

  const place = useGalleryPlace(offset);
  const { isPinned, pinAt } = place;
  const pulled = useAnimatedStyle(() => ({ transform: [{ translateY: pull.get() }] }));

  function handleSelect(next: Gallery) {
    if (isPinned) grid.current?.scrollToOffset({ offset: pinAt, animated: next === gallery });
    onSelectGallery(next);
  }

  function handleOpen(post: Post) {
    // From here on the gallery is the member's choice, and stays when its newest post is deleted.
    onSelectGallery(gallery);
    primePost(post, card.user);
    navigation.dispatch(StackActions.push('Post', { id: post.id }));
  }

  const waiting = isOnline && !query.error ? <BlankTiles /> : <QueryFallback query={query} />;
  const header = (
    <>
      <View onLayout={place.onHeaderLayout}>
        <View style={[styles.overCover, { height: coverHeight }]}>{coverAction}</View>
        {identity}
      </View>
      <GalleryTabs current={gallery} onSelect={handleSelect} hidden={isPinned} />
    </>
  );

  return (
    <View style={styles.view} onLayout={place.onPageLayout}>
      <MovingCover card={card} scroll={scroll} />
      <PullSurface scroll={scroll}>
        <Animated.View style={[styles.view, pulled]}>
          <PostGrid
            ref={grid}
            data={items}
            numColumns={GALLERY_COLUMNS}
            extraData={place.sharpTiles}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <View style={styles.cell}>
                <PostTile post={item} blurred={index >= place.sharpTiles} onPress={() => handleOpen(item)} />
              </View>
            )}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={styles.header}
            ListEmptyComponent={<View>{query.data ? empty : waiting}</View>}
            ListFooterComponent={query.hasNextPage ? waiting : null}
            onEndReached={() => loadNextPage(query)}
            onEndReachedThreshold={1.5}
            onScroll={scroll.onScroll}
            scrollEventThrottle={16}
            overScrollMode="never"
            showsVerticalScrollIndicator={false}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={[styles.content, { minHeight: place.minHeight }]}
          />
        </Animated.View>
      </PullSurface>
      <CardBar title={card.user.displayName} offset={offset} {...bar} />
      {isPinned && (
        <View style={[styles.pinned, { top: barHeight }]}>
          <GalleryTabs current={gallery} onSelect={handleSelect} />
        </View>
      )}
      {items.length > 0 && floating}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: MARGIN, paddingBottom: ADD_BUTTON_SPACE },
  header: { marginHorizontal: -MARGIN },
  overCover: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  cell: { padding: space.xs },
  pinned: { position: 'absolute', left: 0, right: 0 },
});
