import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../constants/theme';
import {getToday} from '../../tools/posts/dates';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Skeleton from '../common/Skeleton';

/** Shows in place of the entries of `day` while `query` loads, has failed or holds none. */
const DayPlaceholder = ({day, query}) => {
  const navigation = useNavigation();
  if (query.isPending) {
    return (
      <View role="progressbar" aria-label="Loading your calendar">
        <Skeleton style={styles.skeleton} />
        <Skeleton style={styles.skeleton} />
      </View>
    );
  }
  if (!query.data) {
    return <ErrorState query={query} />;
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
  skeleton: {
    height: 92,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
  },
});

export default DayPlaceholder;
