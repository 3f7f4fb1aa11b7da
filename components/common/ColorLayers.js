import {StyleSheet, View} from 'react-native';

/** Draws a look's `layers` over the footage in the parent view. */
const ColorLayers = ({layers = []}) =>
  layers.map(({color, opacity}, index) => (
    <View
      key={index}
      testID="color-layer"
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        {backgroundColor: color, opacity},
      ]}
    />
  ));

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
});

export default ColorLayers;
