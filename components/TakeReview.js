import {StyleSheet} from 'react-native';

import {spacing} from '../constants/theme';
import {formatDuration} from '../tools/format';
import {getAssetName} from '../tools/shoots/labels';
import {useShoot} from '../tools/shoots/useShoot';
import AppText from './common/AppText';
import EmptyState from './common/EmptyState';
import ErrorState from './common/ErrorState';
import Screen from './common/Screen';
import Skeleton from './common/Skeleton';
import TopBar from './common/TopBar';
import TakeDetails from './TakeReview/TakeDetails';

const TakeReview = ({navigation, route}) => {
  const {shootId, assetId} = route.params;
  const {shoot, query} = useShoot(shootId);
  const take = shoot?.assets.find(asset => asset.id === assetId);

  const renderContent = () => {
    if (take) {
      return <TakeDetails shoot={shoot} take={take} />;
    }
    if (query.isError) {
      return <ErrorState query={query} />;
    }
    if (query.isFetching) {
      return <Skeleton style={styles.skeleton} />;
    }
    return (
      <EmptyState
        icon="film-outline"
        title="This take was removed"
        message="Record a new one from the shoot plan."
        action={{title: 'Back to the plan', onPress: () => navigation.goBack()}}
      />
    );
  };

  return (
    <Screen>
      <TopBar title={take ? getAssetName(shoot, take) : 'Take'}>
        {take?.durationMs > 0 && (
          <AppText variant="detail" color="textMuted" isTabular>
            {formatDuration(take.durationMs)}
          </AppText>
        )}
      </TopBar>
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: {flex: 1, margin: spacing.xxl},
});

export default TakeReview;
