import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../constants/theme';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Stands in for a `query` without data: its error, or one skeleton for each of `rowHeights`. */
const QueryPlaceholder = ({query, rowHeights}) =>
  query.isError ? (
    <ErrorState query={query} />
  ) : (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.rows}>
      {rowHeights.map((height, index) => (
        <Skeleton key={index} style={[styles.row, {height}]} />
      ))}
    </View>
  );

const styles = StyleSheet.create({
  rows: {gap: spacing.md},
  row: {borderRadius: radii.card},
});

export default QueryPlaceholder;
