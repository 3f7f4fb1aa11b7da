import {useIsFocused} from '@react-navigation/native';
import {Image} from 'expo-image';
import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {getThumbnailSource} from '../../tools/editing/imageSources';
import {
  containsFrame,
  getLastBoundary,
  isPhoto,
} from '../../tools/timeline/frames';
import FootageView from './FootageView';
import {usePlaybackState} from './usePreviewPlayback';
import VideoSlot from './VideoSlot';

const SLOT_INDEXES = [0, 1];

/** A video's picture is its thumbnail, which lies under the players until one is ready. */
const getPictureSource = (asset, uris) =>
  isPhoto(asset) ? uris[asset.id] : getThumbnailSource(asset);

/** Draws the main footage or the b-roll at the playhead. */
const FootageLayer = ({
  playback,
  track,
  segments,
  uris,
  scale,
  isBroll = false,
  onError,
}) => {
  const isFocused = useIsFocused();
  const frame = usePlaybackState(playback, state =>
    getLastBoundary(segments, state.frame),
  );

  useLayoutEffect(
    () =>
      track.setSegments(segments.filter(segment => !isPhoto(segment.asset))),
    [track, segments],
  );

  const visibleSegments = segments.filter(segment =>
    containsFrame(segment, frame),
  );
  const backgroundColor = visibleSegments[0]?.backgroundColor;
  const isOverlay = segment => isBroll && !segment.backgroundColor;

  const renderPictures = candidates => {
    // The next picture is mounted early, so that it is decoded before its first frame.
    const nextSegment = candidates.find(segment => segment.startFrame > frame);
    return candidates
      .filter(
        segment => segment === nextSegment || visibleSegments.includes(segment),
      )
      .map(segment => {
        const isVisible = segment !== nextSegment;
        const isAnimated = Boolean(
          isBroll && isVisible && segment.asset.isAnimated,
        );
        return (
          <FootageView
            key={`${segment.assetId}-${segments.indexOf(segment)}`}
            segment={segment}
            scale={scale}
            isVisible={isVisible}>
            <Image
              key={isAnimated}
              source={getPictureSource(segment.asset, uris)}
              accessibilityLabel=""
              autoplay={isAnimated}
              contentFit="fill"
              style={StyleSheet.absoluteFill}
            />
          </FootageView>
        );
      });
  };

  return (
    <View
      collapsable={false}
      testID={isBroll ? 'preview-broll' : 'preview-main'}
      style={[StyleSheet.absoluteFill, {backgroundColor}]}>
      {renderPictures(segments.filter(segment => !isOverlay(segment)))}
      {/* Unmounting releases the players, which on iOS could silence the recorder's microphone. */}
      {isFocused &&
        SLOT_INDEXES.map(slotIndex => (
          <VideoSlot
            key={slotIndex}
            playback={playback}
            track={track}
            slotIndex={slotIndex}
            uris={uris}
            scale={scale}
            isMuted={isBroll}
            onError={onError}
          />
        ))}
      {renderPictures(segments.filter(isOverlay))}
    </View>
  );
};

export default FootageLayer;
