import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {colors} from '../../constants/theme';

/** A list's `refreshControl`. It spins until the promise from `onRefresh` settles. */
const PullToRefresh = ({onRefresh, ...controlProps}) => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshList = () => {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...controlProps}
    />
  );
};

export default PullToRefresh;
