import {StyleSheet, View} from 'react-native';

import {colors} from '../../../constants/theme';
import AppText from '../../common/AppText';
import {getRangeStyle} from '../Filmstrip/geometry';
import {TRACK_RADIUS, trackStyles} from '../Filmstrip/trackStyles';

/** Marks on the zoom track where b-roll hides the main footage. */
const BrollCoverage = ({ranges}) =>
  ranges.map(range => (
    <View
      key={range.id}
      aria-hidden
      style={[trackStyles.range, styles.range, getRangeStyle(range)]}>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        B-roll
      </AppText>
    </View>
  ));

const styles = StyleSheet.create({
  range: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TRACK_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});

export default BrollCoverage;
