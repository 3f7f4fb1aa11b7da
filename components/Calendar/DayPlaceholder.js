import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {getToday} from '../../tools/posts/dates';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ErrorNotice from '../common/ErrorNotice';
import Icon from '../common/Icon';
import QueryPlaceholder from '../common/QueryPlaceholder';

const SKELETON_HEIGHTS = [94, 74];

/**
 * Shows in place of the entries of `day` while `query` loads, has failed or holds none.
 * Each state is compact enough to show under the month grid on a small phone.
 */
const DayPlaceholder = ({day, query}) => {
  const navigation = useNavigation();
  if (!query.data) {
    return query.isError ? (
      <ErrorNotice error={query.error} onRetry={() => query.refetch()} />
    ) : (
      <QueryPlaceholder query={query} rowHeights={SKELETON_HEIGHTS} />
    );
  }
  const isPast = day < getToday();
  return (
    <Card hasGradient style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.ring}>
          <Icon name="calendar-outline" color="accentText" />
        </View>
        <View style={styles.text}>
          <AppText variant="heading">
            {isPast ? 'Nothing went out' : 'Nothing planned'}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {isPast
              ? 'Pick a day from today on to plan a post.'
              : 'This day is free for a video.'}
          </AppText>
        </View>
      </View>
      {!isPast && (
        <View style={styles.actions}>
          <Button
            title="Schedule a post"
            isCompact
            onPress={() => navigation.navigate('SchedulePost', {date: day})}
            style={styles.action}
          />
          <Button
            title="Find an idea"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Ideas')}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  ring: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  text: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
});

export default DayPlaceholder;
