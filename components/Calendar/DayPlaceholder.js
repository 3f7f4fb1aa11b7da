import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {getToday} from '../../tools/posts/dates';
import EmptyState from '../common/EmptyState';
import QueryPlaceholder from '../common/QueryPlaceholder';

const SKELETON_HEIGHTS = [94, 74];

/** Shows in place of the entries of `day` while `query` loads, has failed or holds none. */
const DayPlaceholder = ({day, query}) => {
  const navigation = useNavigation();
  if (!query.data) {
    return (
      <View style={styles.placeholder}>
        <QueryPlaceholder query={query} rowHeights={SKELETON_HEIGHTS} />
      </View>
    );
  }
  if (day < getToday()) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="Nothing went out"
        message="Pick a day from today on to plan your next post."
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title="Nothing planned"
      message="This day is free for a finished video."
      action={{
        title: 'Schedule a post',
        onPress: () => navigation.navigate('SchedulePost', {date: day}),
      }}
    />
  );
};

const styles = StyleSheet.create({
  placeholder: {paddingHorizontal: spacing.lg},
});

export default DayPlaceholder;
