import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../../constants/theme';
import {listSentenceRanges} from '../../../tools/editing/sentenceRanges';
import {hasOverlap} from '../../../tools/timeline/frames';
import AppText from '../../common/AppText';
import {getRangeStyle} from './geometry';

/** The spoken sentences, under the footage that holds them. */
const SentenceTrack = ({spans, visibleRange}) => {
  const ranges = useMemo(() => listSentenceRanges(spans), [spans]);
  return (
    ranges.length > 0 && (
      <View aria-hidden style={styles.track}>
        {ranges
          .filter(range => hasOverlap(range, visibleRange))
          .map(range => (
            <View
              key={range.startFrame}
              style={[styles.range, getRangeStyle(range)]}>
              <View style={styles.sentence}>
                <AppText
                  variant="caption"
                  color="textSecondary"
                  allowFontScaling={false}
                  numberOfLines={1}>
                  {range.text}
                </AppText>
              </View>
            </View>
          ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  track: {height: 20},
  range: {position: 'absolute', height: '100%', paddingRight: 2},
  sentence: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: spacing.xs,
    backgroundColor: colors.border,
  },
});

export default SentenceTrack;
