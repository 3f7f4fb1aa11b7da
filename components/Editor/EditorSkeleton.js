import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {FRAME_HEIGHT, FRAME_WIDTH} from '../../constants/video';
import AppText from '../common/AppText';
import Skeleton from '../common/Skeleton';

const LINE_WIDTHS = ['100%', '72%', '94%', '56%'];

const EditorSkeleton = ({message}) => (
  <View aria-busy style={styles.container}>
    <View style={styles.half}>
      <Skeleton style={styles.video} />
    </View>
    <View style={styles.half}>
      {Boolean(message) && (
        <AppText role="status" color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {LINE_WIDTHS.map(width => (
        <Skeleton key={width} style={[styles.line, {width}]} />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  container: {flex: 1, gap: spacing.xxl, paddingHorizontal: spacing.lg},
  half: {flex: 1, gap: spacing.lg},
  video: {
    height: '100%',
    aspectRatio: FRAME_WIDTH / FRAME_HEIGHT,
    alignSelf: 'center',
  },
  line: {height: 20},
});

export default EditorSkeleton;
