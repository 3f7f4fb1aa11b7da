import {StyleSheet} from 'react-native';

import {colors} from '../../constants/theme';
import {formatDuration} from '../../tools/format';
import Notice from '../common/Notice';

const RecorderNotice = ({phase, limits, onRetrySave}) => {
  if (phase === 'saveFailed') {
    return (
      <Notice
        title="Your take isn't saved yet"
        message="Free up some space on your phone, then retry."
        action={{title: 'Retry', onPress: onRetrySave}}
        style={styles.notice}
      />
    );
  }
  if (phase === 'idle' && limits.isStorageFull) {
    return (
      <Notice
        title="Your phone is full"
        message="Free up some space, then come back to record."
        style={styles.notice}
      />
    );
  }
  if (phase === 'idle' && limits.isStorageLow) {
    return (
      <Notice
        icon="warning-outline"
        color="warning"
        title="Storage is low"
        message={`There's room for about ${formatDuration(limits.maxDurationSeconds * 1000)} of video.`}
        style={styles.notice}
      />
    );
  }
  return null;
};

const styles = StyleSheet.create({
  // Opaque, so that the text keeps its contrast over the camera's picture.
  notice: {backgroundColor: colors.surface},
});

export default RecorderNotice;
