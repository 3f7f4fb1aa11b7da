import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {loadNextPage} from '../../tools/api/lists';
import {useShootList} from '../../tools/shoots/useShootList';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import ListFooter from '../common/ListFooter';
import PullToRefresh from '../common/PullToRefresh';
import ShootListSkeleton from './ShootListSkeleton';
import ShootTile from './ShootTile';
import SyncNotice from './SyncNotice';
import {useShootMenu} from './useShootMenu';

/** The paged list of the shoots that match `filter`. `layout` is 'grid' or 'list'. */
const ShootList = ({filter, layout, header, emptyState}) => {
  const navigation = useNavigation();
  const {shoots, query, dropLaterPages} = useShootList(filter);
  const {openMenu, menuSheet} = useShootMenu();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const isGrid = layout === 'grid';
  const hasContent = shoots.length > 0 || Boolean(query.data);

  const refreshList = () => {
    dropLaterPages();
    return query.refetch();
  };

  const renderEmpty = () => {
    if (hasContent) {
      const openIdeas = () => navigation.navigate('Ideas');
      return (
        <EmptyState
          {...emptyState}
          action={{title: 'Ideas', icon: 'bulb-outline', onPress: openIdeas}}
        />
      );
    }
    return query.isError ? (
      <ErrorState query={query} />
    ) : (
      <ShootListSkeleton isGrid={isGrid} />
    );
  };

  return (
    <>
      <FlatList
        // FlatList cannot change its column count while mounted.
        key={layout}
        ref={listRef}
        data={shoots}
        numColumns={isGrid ? 2 : 1}
        columnWrapperStyle={isGrid ? styles.gridRow : undefined}
        contentContainerStyle={styles.content}
        initialNumToRender={6}
        windowSize={7}
        renderItem={({item}) => (
          <ShootTile shoot={item} isGrid={isGrid} onOpenMenu={openMenu} />
        )}
        ListHeaderComponent={
          <>
            {header}
            {hasContent && <SyncNotice query={query} style={styles.notice} />}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={renderEmpty()}
        ListFooterComponent={
          <View style={styles.footer}>
            <ListFooter query={query} />
          </View>
        }
        refreshControl={<PullToRefresh onRefresh={refreshList} />}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        onStartReached={dropLaterPages}
        onStartReachedThreshold={0.1}
      />
      {menuSheet}
    </>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {marginBottom: spacing.sm},
  notice: {marginHorizontal: spacing.lg, marginTop: spacing.md},
  gridRow: {paddingHorizontal: 10},
  // Keeps the last row clear of Home's floating button.
  footer: {
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.control + spacing.xl,
  },
});

export default ShootList;
