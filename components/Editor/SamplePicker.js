import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import SamplePicture from './SamplePicture';

// A ring is this much border and this much padding.
const RING_WIDTH = 2;
const RING_INSET = 2 * RING_WIDTH;

/** A grid of {id, name, graphics, viewport} options, each drawn as it would export. */
const SamplePicker = ({
  label,
  options,
  columnCount = 3,
  selectedId,
  brand,
  onSelect,
}) => {
  const gridWidth = useWindowDimensions().width - 2 * (spacing.lg - RING_INSET);
  const optionWidth = Math.floor(gridWidth / columnCount);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(({id, name, graphics, viewport}) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={{width: optionWidth}}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <SamplePicture
                graphics={graphics}
                viewport={viewport}
                width={optionWidth - 2 * RING_INSET}
                logo={brand.logo}
              />
            </View>
            <AppText
              variant="caption"
              color={isSelected ? 'accentText' : 'textSecondary'}
              isCentered>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: -RING_INSET,
  },
  ring: {
    marginBottom: 1,
    padding: RING_WIDTH,
    borderRadius: radii.input + RING_INSET,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
  },
  selectedRing: {borderColor: colors.accent},
});

export default SamplePicker;
