import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useIsOnline} from '../../tools/connectivity';
import {formatPercent} from '../../tools/editing/labels';
import {getUploadProgress} from '../../tools/shoots/labels';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Returns {text, icon, color}, without an icon while work is in progress, or null. */
const describeProgress = (shoot, isOnline) => {
  const assets = shoot.assets.filter(asset => !asset.isArchived);
  const hasUnsentAsset = assets.some(
    ({status, localUri}) =>
      localUri && ['queued', 'uploading'].includes(status),
  );
  if (hasUnsentAsset) {
    return isOnline
      ? {
          text: `Uploading your footage · ${formatPercent(getUploadProgress(assets))}`,
        }
      : {
          text: 'Uploads continue when you are back online',
          icon: 'time-outline',
          color: 'warning',
        };
  }
  if (shoot.status === 'processing') {
    return {text: shoot.isRecap ? 'Preparing your photos' : 'Making your cut'};
  }
  if (shoot.status === 'rendering') {
    return {
      text: `Exporting your video · ${formatPercent(shoot.renderProgress)}`,
    };
  }
  if (shoot.latestRender?.state === 'failed') {
    return {
      text: 'The last export failed. Export to try again.',
      icon: 'alert-circle',
      color: 'danger',
    };
  }
  return null;
};

const CutStatus = ({shoot}) => {
  const progress = describeProgress(shoot, useIsOnline());
  if (!progress) {
    return null;
  }
  return (
    <View style={styles.row}>
      {progress.icon ? (
        <Icon name={progress.icon} size={20} color={progress.color} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accentText} />
      )}
      <AppText variant="detailStrong" isTabular style={styles.text}>
        {progress.text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});

export default CutStatus;
