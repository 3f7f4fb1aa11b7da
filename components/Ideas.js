import {FlashList} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../constants/theme';
import {useIsWritingAvailable} from '../tools/api/credits';
import {useIdeas} from '../tools/api/ideas';
import {loadNextPage} from '../tools/api/lists';
import {useWritingJob} from '../tools/writing/useWritingJob';
import AppText from './common/AppText';
import BrandBar from './common/BrandBar';
import Button from './common/Button';
import EmptyState from './common/EmptyState';
import ListFooter from './common/ListFooter';
import MenuSheet from './common/MenuSheet';
import PullToRefresh from './common/PullToRefresh';
import QueryPlaceholder from './common/QueryPlaceholder';
import Screen from './common/Screen';
import IdeaCard from './Ideas/IdeaCard';
import IdeaListHeader from './Ideas/IdeaListHeader';
import IdeaFormSheet from './Ideas/IdeaFormSheet';
import {useDismissIdea} from './Ideas/useDismissIdea';

const SKELETON_HEIGHTS = [168, 168, 168];
// New ideas enter at the top, and must push the list down instead of staying out of view.
const SCROLL_ANCHORING = {disabled: true};

const Ideas = () => {
  const query = useIdeas();
  const generation = useWritingJob('ideas');
  const isWritingAvailable = useIsWritingAvailable();
  const dismissIdea = useDismissIdea();
  const listRef = useRef(null);
  const [menuIdea, setMenuIdea] = useState(null);
  const [editedIdea, setEditedIdea] = useState(null);

  const generateIdeas = () => {
    listRef.current.scrollToOffset({offset: 0, animated: true});
    generation.request.mutate({});
  };

  const renderEmptyList = () => {
    if (!query.data) {
      return <QueryPlaceholder query={query} rowHeights={SKELETON_HEIGHTS} />;
    }
    if (generation.isWriting) {
      return null;
    }
    return (
      <View style={styles.empty}>
        <EmptyState
          icon="bulb-outline"
          title="No ideas yet"
          message={
            isWritingAvailable
              ? 'Get five videos you could film today, written for your brand.'
              : 'Add the next video that you want to film.'
          }
          action={
            isWritingAvailable && {
              title: generation.appendCost('Get ideas'),
              icon: 'sparkles',
              onPress: generateIdeas,
            }
          }
        />
      </View>
    );
  };

  return (
    <Screen isTab>
      <BrandBar />
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title">
          Ideas
        </AppText>
        {isWritingAvailable && query.data?.length > 0 && (
          <Button
            title={generation.appendCost('Generate more')}
            icon="sparkles"
            isCompact
            isLoading={generation.isWriting}
            onPress={generateIdeas}
            style={styles.generateButton}
          />
        )}
      </View>
      <FlashList
        ref={listRef}
        data={query.data}
        keyExtractor={idea => idea.id}
        renderItem={({item}) => (
          <IdeaCard idea={item} onOpenMenu={setMenuIdea} />
        )}
        ListHeaderComponent={<IdeaListHeader generation={generation} />}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={<ListFooter query={query} />}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        onEndReached={() => loadNextPage(query)}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {menuIdea && (
        <MenuSheet
          title={menuIdea.title}
          items={[
            {
              title: 'Edit',
              icon: 'create-outline',
              onPress: () => setEditedIdea(menuIdea),
            },
            {
              title: 'Dismiss',
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: () => dismissIdea(menuIdea),
            },
          ]}
          onClose={() => setMenuIdea(null)}
        />
      )}
      {editedIdea && (
        <IdeaFormSheet idea={editedIdea} onClose={() => setEditedIdea(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  generateButton: {flexShrink: 1},
  empty: {paddingTop: '10%'},
  list: {paddingHorizontal: spacing.lg},
});

export default Ideas;
