import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {formatClockTime} from '../../tools/posts/dates';
import AppText from '../common/AppText';

const MARKER_SIZE = 9;

/** Places an entry's card on the day view's time axis. */
const AgendaRow = ({entry, children}) => (
  <View>
    <View style={styles.timeRow}>
      <View style={[styles.marker, {backgroundColor: colors[entry.color]}]} />
      <AppText variant="detailStrong" color="textSecondary" isTabular>
        {entry.post ? formatClockTime(entry.post.scheduledAt) : 'Any time'}
      </AppText>
    </View>
    <View style={styles.content}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  timeRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  marker: {width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.full},
  content: {
    marginLeft: (MARKER_SIZE - 1) / 2,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.borderStrong,
  },
});

export default AgendaRow;
