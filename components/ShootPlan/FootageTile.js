import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {formatDuration} from '../../tools/format';
import {getAssetBadge} from '../../tools/shoots/labels';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ProgressBadge from '../common/ProgressBadge';
import Touchable from '../common/Touchable';
import AssetThumbnail from './AssetThumbnail';

export const TILE_ASPECT_RATIO = 4 / 5;

const FootageTile = ({asset, name, onPress, onRetry}) => {
  const badge = getAssetBadge(asset);
  return (
    <View>
      <Touchable
        label={badge ? `${name}, ${badge.text}` : name}
        onPress={onPress}>
        <AssetThumbnail asset={asset} style={styles.thumbnail}>
          {badge && <ProgressBadge {...badge} style={styles.badge} />}
        </AssetThumbnail>
        <View style={styles.caption}>
          <AppText variant="detailStrong" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {asset.kind !== 'photo' && asset.durationMs !== null && (
            <AppText variant="detail" color="textMuted" isTabular>
              {formatDuration(asset.durationMs)}
            </AppText>
          )}
        </View>
      </Touchable>
      {asset.status === 'failed' && asset.isRetryable && (
        <Button
          title="Retry"
          label={`Retry ${name}`}
          variant="tonal"
          isCompact
          onPress={onRetry}
          style={styles.retryButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  thumbnail: {aspectRatio: TILE_ASPECT_RATIO},
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: 2,
    bottom: spacing.sm,
    left: spacing.xs,
    justifyContent: 'space-between',
  },
  caption: {flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs},
  name: {flex: 1},
  retryButton: {position: 'absolute', top: '34%', alignSelf: 'center'},
});

export default FootageTile;
