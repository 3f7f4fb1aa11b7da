import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import ErrorNotice from './ErrorNotice';

/** Shows the loading or failure of the next page of an infinite `query`. */
const ListFooter = ({query}) => {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={colors.textMuted}
        style={styles.footer}
      />
    );
  }
  return (
    query.isFetchNextPageError && (
      <ErrorNotice
        error={query.error}
        onRetry={() => query.fetchNextPage()}
        style={styles.footer}
      />
    )
  );
};

const styles = StyleSheet.create({
  footer: {marginVertical: spacing.lg},
});

export default ListFooter;
