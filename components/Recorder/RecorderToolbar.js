import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import LookPicker from '../common/LookPicker';
import Touchable from '../common/Touchable';

export const TEXT_SIZES = [22, 27, 33, 40];

const ToolButton = ({icon, title, isActive, ...touchableProps}) => {
  const color = isActive ? 'accentText' : 'text';
  return (
    <Touchable label={title} style={styles.tool} {...touchableProps}>
      <Icon
        name={isActive ? icon : `${icon}-outline`}
        size={26}
        color={color}
      />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
    </Touchable>
  );
};

/** `isLocked` holds the look and the camera for the length of a take. `children` is the shutter. */
const RecorderToolbar = ({
  preferences,
  onChange,
  hasScript,
  isLocked,
  children,
}) => {
  const {lookId, hasRetouch, textSize, facing} = preferences;
  const [isLookPickerOpen, setIsLookPickerOpen] = useState(false);
  const nextTextSize =
    TEXT_SIZES[(TEXT_SIZES.indexOf(textSize) + 1) % TEXT_SIZES.length];
  return (
    <>
      {isLookPickerOpen && !isLocked && (
        <LookPicker lookId={lookId} onChange={id => onChange({lookId: id})} />
      )}
      <View style={styles.row}>
        <ToolButton
          icon="color-filter"
          title="Look"
          aria-expanded={isLookPickerOpen}
          isActive={lookId !== 'natural'}
          isDisabled={isLocked}
          onPress={() => setIsLookPickerOpen(!isLookPickerOpen)}
        />
        <ToolButton
          icon="sparkles"
          title="Retouch"
          role="switch"
          aria-checked={hasRetouch}
          isActive={hasRetouch}
          isDisabled={isLocked}
          onPress={() => onChange({hasRetouch: !hasRetouch})}
        />
        {children}
        <ToolButton
          icon="text"
          title="Text size"
          isDisabled={!hasScript}
          onPress={() => onChange({textSize: nextTextSize})}
        />
        <ToolButton
          icon="camera-reverse"
          title="Flip"
          isDisabled={isLocked}
          onPress={() =>
            onChange({facing: facing === 'front' ? 'back' : 'front'})
          }
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  tool: {flex: 1, alignItems: 'center', gap: 2, minHeight: sizes.touchTarget},
});

export default RecorderToolbar;
