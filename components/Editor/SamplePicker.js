import {Image} from 'expo-image';
import {ScrollView, StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {FRAME_WIDTH, SAFE_AREA} from '../../constants/video';
import {buildSampleGraphics} from '../../tools/timeline/sample';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import FrameGraphics from '../Preview/FrameGraphics';
import {getThumbnailSource} from './assetSources';

const SAFE_AREA_SAMPLE = {
  width: 72,
  viewport: {
    x: 0,
    y: SAFE_AREA.top - SAFE_AREA.left,
    width: FRAME_WIDTH,
    height: SAFE_AREA.bottom - SAFE_AREA.top + 2 * SAFE_AREA.left,
  },
};

/**
 * A row of {id, name, edit} options, each drawn over the footage as its `edit` would export.
 * `sample` gives a picture's width and the part of the frame that it shows.
 */
const SamplePicker = ({
  label,
  options,
  selectedId,
  sample = SAFE_AREA_SAMPLE,
  brand,
  composition,
  onSelect,
}) => {
  const backdropSource = getThumbnailSource(composition.clips[0]?.asset);
  const imageUris = brand.logo ? {[brand.logo.assetId]: brand.logo.url} : {};
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.options}>
      {options.map(({id, name, edit}) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={styles.option}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.picture}>
                <Image
                  accessibilityLabel=""
                  source={backdropSource}
                  style={[StyleSheet.absoluteFill, styles.backdrop]}
                />
                <FrameGraphics
                  graphics={buildSampleGraphics({brand, edit})}
                  imageUris={imageUris}
                  width={sample.width}
                  viewport={sample.viewport}
                />
              </View>
            </View>
            <AppText
              variant="caption"
              color={isSelected ? 'accentText' : 'textSecondary'}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  options: {gap: 2, paddingHorizontal: spacing.md},
  option: {alignItems: 'center', gap: 2},
  ring: {
    padding: 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: {borderColor: colors.accent},
  picture: {
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  backdrop: {opacity: 0.5},
});

export default SamplePicker;
