import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';

import {applyOpacity, colors, radii} from '../../constants/theme';
import {getImageSource} from '../../tools/api/assets';
import {useThumbnailUri} from '../../tools/uploads/useThumbnailUri';
import BrandCover from './BrandCover';

export const GRID_COVER_STYLE = {aspectRatio: 7 / 8};
export const LIST_COVER_STYLE = {width: 64, height: 80};

const SHADE_COLORS = [0, 0.75].map(opacity =>
  applyOpacity(colors.background, opacity),
);

const useCoverUri = ({thumbnailUrl, assets = []}) =>
  useThumbnailUri({
    ...assets.find(asset => asset.localUri && !asset.isArchived),
    thumbnailUrl,
  });

const ShootCover = ({shoot, isGrid, children}) => {
  const uri = useCoverUri(shoot);
  return (
    <View style={[styles.cover, isGrid ? GRID_COVER_STYLE : LIST_COVER_STYLE]}>
      {uri ? (
        <Image
          accessibilityLabel=""
          source={getImageSource(uri)}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <BrandCover shoot={shoot} isGrid={isGrid} />
      )}
      {uri && isGrid && (
        <LinearGradient colors={SHADE_COLORS} style={styles.shade} />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  shade: {position: 'absolute', top: '55%', right: 0, bottom: 0, left: 0},
});

export default ShootCover;
