import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../constants/theme';
import {getErrorMessage} from '../tools/api/errors';
import {formatLongDay, getToday, parseDayParam} from '../tools/posts/dates';
import {useMonthEntries} from '../tools/posts/useMonthEntries';
import {useMoveEntry} from '../tools/posts/useMoveEntry';
import {useToast} from '../tools/ToastContext';
import AgendaRow from './Calendar/AgendaRow';
import DayPlaceholder from './Calendar/DayPlaceholder';
import {DragContext} from './Calendar/DragContext';
import DragPreview from './Calendar/DragPreview';
import EntryCard from './Calendar/EntryCard';
import IdeaDetailsSheet from './Calendar/IdeaDetailsSheet';
import MonthGrid from './Calendar/MonthGrid';
import MoveEntrySheet from './Calendar/MoveEntrySheet';
import PostSheet from './Calendar/PostSheet';
import {useEntryDrag} from './Calendar/useEntryDrag';
import WeekStrip from './Calendar/WeekStrip';
import AppText from './common/AppText';
import BrandBar from './common/BrandBar';
import IconButton from './common/IconButton';
import PullToRefresh from './common/PullToRefresh';
import Screen from './common/Screen';
import UnderlineTabs from './common/UnderlineTabs';

const VIEWS = [
  {key: 'month', title: 'Month'},
  {key: 'day', title: 'Day'},
];

/** Route params: `date` is the selected day, and `postId` the open post. */
const Calendar = ({navigation, route: {params}}) => {
  const day = parseDayParam(params?.date);
  const selectDay = date => navigation.setParams({date});
  const [view, setView] = useState('month');
  const [openIdea, setOpenIdea] = useState(null);
  const [movingEntry, setMovingEntry] = useState(null);
  const {query, entriesByDay} = useMonthEntries(day);
  const {showToast} = useToast();
  const moveEntry = useMoveEntry();
  const drag = useEntryDrag((entry, targetDay) =>
    moveEntry.mutate(
      {entry, day: targetDay},
      {
        onSuccess: () => selectDay(targetDay),
        onError: error => showToast(getErrorMessage(error)),
      },
    ),
  );
  const droppedEntry = moveEntry.isPending ? moveEntry.variables.entry : null;
  const DaySelector = view === 'month' ? MonthGrid : WeekStrip;

  const renderEntry = ({item: entry}) => {
    const card = (
      <EntryCard
        entry={entry}
        isInAgenda={view === 'day'}
        isMoving={entry.id === (drag.draggedEntry ?? droppedEntry)?.id}
        onOpen={() =>
          entry.post
            ? navigation.setParams({postId: entry.id})
            : setOpenIdea(entry.idea)
        }
        onMove={() => setMovingEntry(entry)}
      />
    );
    return (
      <View style={styles.entry}>
        {view === 'day' ? <AgendaRow entry={entry}>{card}</AgendaRow> : card}
      </View>
    );
  };

  const header = (
    <View style={styles.header}>
      <DaySelector
        selectedDay={day}
        entriesByDay={entriesByDay}
        onSelect={selectDay}
      />
      <View style={styles.dayRow}>
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.fill}>
          {formatLongDay(day)}
        </AppText>
        {day >= getToday() && (
          <IconButton
            icon="add"
            color="accentText"
            label="Add a post"
            onPress={() => navigation.navigate('SchedulePost', {date: day})}
          />
        )}
      </View>
    </View>
  );

  return (
    <View style={styles.fill}>
      <Screen isTab>
        <BrandBar />
        <UnderlineTabs tabs={VIEWS} selectedKey={view} onSelect={setView} />
        <DragContext value={drag}>
          <FlatList
            data={entriesByDay[day] ?? []}
            keyExtractor={entry => entry.id}
            renderItem={renderEntry}
            scrollEnabled={!drag.draggedEntry}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <View style={styles.entry}>
                <DayPlaceholder day={day} query={query} />
              </View>
            }
          />
        </DragContext>
      </Screen>
      {drag.draggedEntry && (
        <DragPreview entry={drag.draggedEntry} pointer={drag.pointer} />
      )}
      {Boolean(params?.postId) && (
        <PostSheet
          key={params.postId}
          postId={params.postId}
          initialPost={query.data?.posts.find(
            post => post.id === params.postId,
          )}
          onClose={() => navigation.setParams({postId: undefined})}
        />
      )}
      {openIdea && (
        <IdeaDetailsSheet idea={openIdea} onClose={() => setOpenIdea(null)} />
      )}
      {movingEntry && (
        <MoveEntrySheet
          entry={movingEntry}
          onClose={() => setMovingEntry(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {paddingTop: spacing.xs},
  dayRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
  },
  entry: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});

export default Calendar;
