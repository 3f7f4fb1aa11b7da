import {Image} from 'expo-image';
import {StyleSheet, Text, View} from 'react-native';
import Svg, {Rect, Text as SvgText} from 'react-native-svg';

import {FULL_FRAME} from '../../constants/video';
import {getRectStyle} from './geometry';

// A colour emoji glyph is about 1.2 em wide.
const EMOJI_FONT_SIZE_RATIO = 0.84;

const BoxShape = ({element: {rect, color, opacity, cornerRadius}}) => (
  <Rect {...rect} rx={cornerRadius} fill={color} fillOpacity={opacity} />
);

// Native SVG has no paint-order, so the outline is a stroked copy under the text.
const TextShape = ({element}) => {
  const textProps = {
    x: element.centerX,
    y: element.baselineY,
    fontFamily: element.fontFace,
    fontSize: element.sizePx,
    textAnchor: 'middle',
  };
  return (
    <>
      {element.outlineWidth > 0 && (
        <SvgText
          {...textProps}
          fill={element.outlineColor}
          stroke={element.outlineColor}
          strokeWidth={2 * element.outlineWidth}
          strokeLinejoin="round">
          {element.text}
        </SvgText>
      )}
      <SvgText {...textProps} fill={element.color}>
        {element.text}
      </SvgText>
    </>
  );
};

const SHAPES = {box: BoxShape, text: TextShape};

const Emoji = ({text, rectStyle}) => (
  <View style={[rectStyle, styles.emoji]}>
    <Text
      allowFontScaling={false}
      style={[
        styles.emojiText,
        {
          width: 2 * rectStyle.width,
          fontSize: rectStyle.height * EMOJI_FONT_SIZE_RATIO,
        },
      ]}>
      {text}
    </Text>
  </View>
);

/**
 * Draws the graphics of one frame on a transparent ground, `width` points wide.
 * `viewport` crops the frame, and `imageUris` maps asset ids to pictures.
 */
const FrameGraphics = ({graphics, imageUris, width, viewport = FULL_FRAME}) => {
  const scale = width / viewport.width;
  const height = viewport.height * scale;
  const elements = graphics.flatMap(graphic => graphic.elements);
  const listElements = type =>
    elements.filter(element => element.type === type);
  const getStyle = ({rect}) =>
    getRectStyle(
      {...rect, x: rect.x - viewport.x, y: rect.y - viewport.y},
      scale,
    );
  return (
    <View aria-hidden style={[styles.container, {width, height}]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${viewport.x} ${viewport.y} ${viewport.width} ${viewport.height}`}>
        {elements.map((element, index) => {
          const Shape = SHAPES[element.type];
          return Shape && <Shape key={index} element={element} />;
        })}
      </Svg>
      {listElements('emoji').map((element, index) => (
        <Emoji key={index} text={element.text} rectStyle={getStyle(element)} />
      ))}
      {listElements('image').map(element => (
        <Image
          key={element.assetId}
          source={imageUris[element.assetId]}
          accessibilityLabel=""
          contentFit="fill"
          style={[
            getStyle(element),
            {borderRadius: element.cornerRadius * scale},
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {overflow: 'hidden', pointerEvents: 'none'},
  emoji: {alignItems: 'center', justifyContent: 'center'},
  emojiText: {textAlign: 'center', includeFontPadding: false},
});

export default FrameGraphics;
