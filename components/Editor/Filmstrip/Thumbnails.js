import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import {getImageSource} from '../../../tools/api/assets';
import {getThumbnailSource} from '../../../tools/editing/imageSources';
import {convertFramesToMs} from '../../../tools/timeline/frames';
import {listVisibleOffsets, POINTS_PER_FRAME, TRACK_HEIGHT} from './geometry';

const TILE_FRAME_COUNT = 20;
const TILE_WIDTH = TILE_FRAME_COUNT * POINTS_PER_FRAME;

/** Positions the sprite so that its tile for `sourceFrame` covers the parent. */
const getSpriteStyle = (
  {tileWidth, tileHeight, tileCount, intervalMs},
  sourceFrame,
) => {
  const tileIndex = Math.min(
    Math.round(convertFramesToMs(sourceFrame) / intervalMs),
    tileCount - 1,
  );
  const height = (TILE_WIDTH * tileHeight) / tileWidth;
  return {
    left: -tileIndex * TILE_WIDTH,
    top: (TRACK_HEIGHT - height) / 2,
    width: tileCount * TILE_WIDTH,
    height,
  };
};

/** Tiles the visible part of a clip or b-roll with frames of its asset. */
const Thumbnails = ({footage, visibleRange}) => {
  const {asset, sourceStartFrame} = footage;
  return listVisibleOffsets(footage, TILE_FRAME_COUNT, visibleRange).map(
    offset => (
      <View
        key={offset}
        style={[styles.tile, {left: offset * POINTS_PER_FRAME}]}>
        {asset.filmstrip ? (
          <Image
            accessibilityLabel=""
            source={getImageSource(asset.filmstrip.url)}
            contentFit="fill"
            cachePolicy="memory-disk"
            style={getSpriteStyle(asset.filmstrip, sourceStartFrame + offset)}
          />
        ) : (
          <Image
            accessibilityLabel=""
            source={getThumbnailSource(asset)}
            cachePolicy="memory-disk"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    ),
  );
};

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    width: TILE_WIDTH,
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

export default Thumbnails;
