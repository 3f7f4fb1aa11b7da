import {useMemo} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {
  colors,
  fontFaces,
  radii,
  scaleFontSize,
  spacing,
} from '../../constants/theme';
import {
  getLinesPerSecond,
  wrapScript,
} from '../../tools/recording/teleprompter';
import {countWords} from '../../tools/shoots/script';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ScriptLine, {MARKER_ROW, ROW_COUNT} from './Teleprompter/ScriptLine';
import {useTeleprompterScroll} from './Teleprompter/useTeleprompterScroll';

const LINE_HEIGHT_RATIO = 1.4;
// Mounted on each side of the marker, so that scrolling continues while JavaScript is busy.
const OVERSCAN_LINE_COUNT = 12;

const useScriptLayout = (script, textSize) => {
  const {width} = useWindowDimensions();
  return useMemo(() => {
    const fontFace = fontFaces.bold;
    const fontSize = scaleFontSize(textSize);
    const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
    const maxWidthEm = (width - 2 * spacing.xl) / fontSize;
    return {
      lines: wrapScript({script, fontFace, maxWidthEm}),
      wordCount: countWords(script),
      textStyle: {fontFamily: fontFace, fontSize, lineHeight},
    };
  }, [script, textSize, width]);
};

const Teleprompter = ({script, paceWpm, textSize, isScrolling, isPaused}) => {
  const {lines, wordCount, textStyle} = useScriptLayout(script, textSize);
  const {lineHeight} = textStyle;
  const lineCount = lines.length;
  const {position, lineIndex, dragGesture, scrollByLines} =
    useTeleprompterScroll({
      lineCount,
      lineHeight,
      linesPerSecond: isScrolling
        ? getLinesPerSecond({paceWpm, wordCount, lineCount})
        : 0,
    });
  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View
          testID="teleprompter"
          collapsable={false}
          style={[styles.window, {height: ROW_COUNT * lineHeight}]}>
          {lines.map(
            (text, index) =>
              Math.abs(index - lineIndex) <= OVERSCAN_LINE_COUNT && (
                <ScriptLine
                  key={index}
                  text={text}
                  index={index}
                  position={position}
                  textStyle={textStyle}
                />
              ),
          )}
          <View
            style={[
              styles.marker,
              {top: MARKER_ROW * lineHeight, height: lineHeight},
            ]}>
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
