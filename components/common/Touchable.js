import {Pressable, StyleSheet} from 'react-native';

const Touchable = ({label, isDisabled = false, style, ...pressableProps}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    style={({pressed}) => [
      isDisabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});

export default Touchable;
