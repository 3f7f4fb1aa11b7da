import {StyleSheet, View} from 'react-native';

import ColorLayers from '../common/ColorLayers';
import {getRectStyle} from './geometry';

/** Places its children where `segment` is drawn, under the segment's look. */
const FootageView = ({segment, scale, isVisible, children}) => (
  // A flattened view would reparent the video, and lose its picture, whenever the opacity changes.
  <View
    collapsable={false}
    style={[getRectStyle(segment.rect, scale), !isVisible && styles.hidden]}>
    {children}
    <ColorLayers layers={segment.colorLayers} />
  </View>
);

const styles = StyleSheet.create({
  // Not 0: a video that is not composited can keep its old frame after a seek.
  hidden: {opacity: 0.002},
});

export default FootageView;
