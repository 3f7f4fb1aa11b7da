import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import loafImage from '../../assets/loaf.jpg';
import presenterImage from '../../assets/presenter-cool.jpg';
import {DEFAULT_BRAND} from '../../constants/brandOptions';
import {radii} from '../../constants/theme';
import {FRAME_HEIGHT, FRAME_WIDTH} from '../../constants/video';
import BrandedFrame from '../common/BrandedFrame';

const SAMPLE_BRAND = {...DEFAULT_BRAND, name: 'Your brand'};
const MIN_FRAME_WIDTH = 60;

/** Three fanned video frames that shrink to the free height, as when the keyboard opens. */
const SampleFrames = () => {
  const [width, setWidth] = useState(0);
  const measureFrame = ({nativeEvent: {layout}}) =>
    setWidth(Math.min(layout.width * 0.45, layout.height * 0.52));
  const getSideStyle = direction => ({
    width: width * 0.76,
    transform: [
      {translateX: direction * width * 0.62},
      {rotate: `${direction * 8}deg`},
    ],
  });
  return (
    <View aria-hidden onLayout={measureFrame} style={styles.container}>
      {width >= MIN_FRAME_WIDTH && (
        <View style={[StyleSheet.absoluteFill, styles.frames]}>
          <Image source={loafImage} style={[styles.side, getSideStyle(-1)]} />
          <Image
            source={presenterImage}
            style={[styles.side, getSideStyle(1)]}
          />
          <BrandedFrame
            brand={SAMPLE_BRAND}
            text="takes three days"
            width={width}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  frames: {alignItems: 'center', justifyContent: 'center'},
  side: {
    position: 'absolute',
    aspectRatio: FRAME_WIDTH / FRAME_HEIGHT,
    borderRadius: radii.thumbnail,
    opacity: 0.6,
  },
});

export default SampleFrames;
