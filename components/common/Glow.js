import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

import {colors, scaleSize} from '../../constants/theme';

const GLOW_SIZE = scaleSize(320);

const Glow = () => {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width={GLOW_SIZE} height={GLOW_SIZE}>
        <Defs>
          <RadialGradient id={gradientId} cx="82%" cy="14%" r="72%">
            <Stop offset="0" stopColor={colors.glow} stopOpacity={0.3} />
            <Stop offset="0.55" stopColor={colors.glow} stopOpacity={0.1} />
            <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect
          width={GLOW_SIZE}
          height={GLOW_SIZE}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  glow: {position: 'absolute', top: 0, right: 0, pointerEvents: 'none'},
});

export default Glow;
