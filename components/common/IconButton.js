import {StyleSheet} from 'react-native';

import {sizes} from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({icon, size = 24, color, style, ...touchableProps}) => (
  <Touchable style={[styles.button, style]} {...touchableProps}>
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
