import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import Skeleton from '../common/Skeleton';

const LINE_WIDTHS = ['95%', '70%', '90%', '60%', '80%'];

const PlanSkeleton = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading the shoot"
    style={styles.content}>
    <Skeleton style={styles.title} />
    <View style={styles.figures}>
      <Skeleton style={styles.figure} />
      <Skeleton style={styles.figure} />
      <Skeleton style={styles.figure} />
    </View>
    {LINE_WIDTHS.map(width => (
      <Skeleton key={width} style={[styles.line, {width}]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  content: {gap: spacing.xl, padding: spacing.lg},
  title: {width: '65%', height: 24},
  figures: {flexDirection: 'row', gap: spacing.sm},
  figure: {flex: 1, height: 58},
  line: {height: 16},
});

export default PlanSkeleton;
