import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {getImageSource} from '../../tools/api/assets';
import VideoThumbnail from '../Calendar/VideoThumbnail';
import Button from '../common/Button';
import Card from '../common/Card';
import ClipPlayer from '../common/ClipPlayer';
import Icon from '../common/Icon';
import PortraitFrame from '../common/PortraitFrame';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';
import VideoSummary from './VideoSummary';

const PREVIEW_HEIGHT_RATIO = 0.7;

const VideoCard = ({render, onChange}) => {
  const [isPreviewing, setIsPreviewing] = useState(false);
  const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  return (
    <Card hasGradient style={styles.card}>
      <Touchable label="Preview video" onPress={() => setIsPreviewing(true)}>
        <VideoThumbnail render={render} style={styles.thumbnail}>
          <View style={styles.playBadge}>
            <Icon name="play" size={12} />
          </View>
        </VideoThumbnail>
      </Touchable>
      <VideoSummary render={render}>
        <Button
          title="Change video"
          variant="plain"
          isCompact
          onPress={onChange}
          style={styles.change}
        />
      </VideoSummary>
      {isPreviewing && (
        <Sheet title="Preview" onClose={() => setIsPreviewing(false)}>
          <View style={{height: previewHeight}}>
            <PortraitFrame>
              <ClipPlayer
                uri={render.videoUrl}
                posterSource={getImageSource(render.coverUrl)}
              />
            </PortraitFrame>
          </View>
        </Sheet>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  thumbnail: {width: 63, height: 112},
  playBadge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  change: {paddingHorizontal: 0, marginBottom: -spacing.md},
});

export default VideoCard;
