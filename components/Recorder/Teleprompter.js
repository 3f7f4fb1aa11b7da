import {useMemo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {
  colors,
  fontFaces,
  radii,
  scaleFontSize,
  spacing,
} from '../../constants/theme';
import {countWords} from '../../tools/shoots/script';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import {useTeleprompterScroll} from './Teleprompter/useTeleprompterScroll';

const LINE_HEIGHT_RATIO = 1.4;

// The script is drawn once in each band, which dims the lines away from the marker at line 0.
const BANDS = [
  {firstLine: -1, lineCount: 1, opacity: 0.6},
  {firstLine: 0, lineCount: 3, opacity: 1},
  {firstLine: 3, lineCount: 1, opacity: 0.6},
];

const Teleprompter = ({script, paceWpm, textSize, isScrolling, isPaused}) => {
  const fontSize = scaleFontSize(textSize);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const wordCount = useMemo(() => countWords(script), [script]);
  const {dragGesture, scrollStyle, measureText, scrollByLines} =
    useTeleprompterScroll({paceWpm, wordCount, lineHeight, isScrolling});
  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View testID="teleprompter" collapsable={false} style={styles.window}>
          {BANDS.map(({firstLine, lineCount, opacity}) => (
            <View
              key={firstLine}
              aria-hidden={firstLine !== 0}
              style={[styles.band, {height: lineCount * lineHeight, opacity}]}>
              <Animated.View
                testID={`script-band-${firstLine}`}
                onLayout={firstLine === 0 ? measureText : undefined}
                style={[
                  styles.script,
                  {top: -firstLine * lineHeight},
                  scrollStyle,
                ]}>
                <Text
                  allowFontScaling={false}
                  style={[styles.text, {fontSize, lineHeight}]}>
                  {script}
                </Text>
              </Animated.View>
            </View>
          ))}
          <View style={[styles.marker, {top: lineHeight, height: lineHeight}]}>
            <Icon name="caret-forward" size={18} color="accent" />
          </View>
        </View>
      </GestureDetector>
      {isPaused && (
        <View style={styles.lineButtons}>
          <IconButton
            icon="chevron-up"
            label="Back one line"
            onPress={() => scrollByLines(-1)}
          />
          <IconButton
            icon="chevron-down"
            label="Forward one line"
            onPress={() => scrollByLines(1)}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  window: {flexShrink: 1, overflow: 'hidden'},
  band: {overflow: 'hidden'},
  script: {position: 'absolute', left: spacing.xl, right: spacing.xl},
  text: {color: colors.text, fontFamily: fontFaces.bold, textAlign: 'center'},
  marker: {position: 'absolute', left: spacing.xs, justifyContent: 'center'},
  lineButtons: {
    flexDirection: 'row',
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});

export default Teleprompter;
