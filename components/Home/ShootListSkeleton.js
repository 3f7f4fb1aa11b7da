import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import Skeleton from '../common/Skeleton';
import {GRID_COVER_STYLE, LIST_COVER_STYLE} from './ShootCover';

const TILE_COUNT = 4;

const ShootListSkeleton = ({isGrid}) => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading shoots"
    style={styles.list}>
    {Array.from({length: TILE_COUNT}, (_, index) => (
      <View key={index} style={isGrid ? styles.gridTile : styles.listTile}>
        <Skeleton style={isGrid ? GRID_COVER_STYLE : LIST_COVER_STYLE} />
        <View style={styles.text}>
          <Skeleton style={styles.title} />
          <Skeleton style={styles.description} />
        </View>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 10},
  gridTile: {width: '50%', gap: spacing.sm, padding: 6},
  listTile: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 6,
  },
  text: {flexGrow: 1, gap: spacing.sm},
  title: {width: '75%', height: 14},
  description: {width: '45%', height: 12},
});

export default ShootListSkeleton;
