import {StyleSheet, View} from 'react-native';

import {formatDuration} from '../../tools/format';
import {formatAge, getShootTitle} from '../../tools/shoots/labels';
import AppText from '../common/AppText';

const VideoSummary = ({render, children}) => (
  <View style={styles.summary}>
    <AppText variant="bodyStrong" numberOfLines={2}>
      {getShootTitle(render)}
    </AppText>
    <AppText variant="detail" color="textMuted" isTabular>
      {formatDuration(render.durationMs)} · exported{' '}
      {formatAge(new Date(render.createdAt), new Date())}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  summary: {flex: 1, alignItems: 'flex-start', gap: 2},
});

export default VideoSummary;
