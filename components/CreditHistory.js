import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';

import {spacing} from '../constants/theme';
import {useCreditHistory} from '../tools/api/credits';
import {loadNextPage} from '../tools/api/lists';
import EmptyState from './common/EmptyState';
import ListFooter from './common/ListFooter';
import PullToRefresh from './common/PullToRefresh';
import QueryPlaceholder from './common/QueryPlaceholder';
import Screen from './common/Screen';
import TopBar from './common/TopBar';
import BalanceTiles from './CreditHistory/BalanceTiles';
import EntryRow from './CreditHistory/EntryRow';

const SKELETON_HEIGHTS = [52, 52, 52, 52];

const CreditHistory = ({navigation}) => {
  const query = useCreditHistory();
  return (
    <Screen>
      <TopBar title="Credit history" />
      <FlashList
        data={query.data}
        keyExtractor={entry => entry.id}
        renderItem={({item}) => <EntryRow entry={item} />}
        ListHeaderComponent={BalanceTiles}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="receipt-outline"
              title="No credits yet"
              message="Every credit that you get or spend is listed here."
              action={{
                title: 'See plans',
                onPress: () =>
                  navigation.popTo('Plans', undefined, {merge: true}),
              }}
            />
          ) : (
            <QueryPlaceholder query={query} rowHeights={SKELETON_HEIGHTS} />
          )
        }
        ListFooterComponent={<ListFooter query={query} />}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        onEndReached={() => loadNextPage(query)}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg},
});

export default CreditHistory;
