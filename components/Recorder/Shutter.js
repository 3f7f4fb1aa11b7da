import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, radii, scaleSize} from '../../constants/theme';
import Touchable from '../common/Touchable';

const LABELS = {
  idle: 'Start recording',
  countdown: 'Cancel countdown',
  recording: 'Stop recording',
  saving: 'Saving take',
  saveFailed: 'Take not saved',
};
const SHUTTER_SIZE = scaleSize(78);

const Shutter = ({phase, isReady, onStart, onStop}) => {
  const isStartable = phase === 'idle' && isReady;
  const isStoppable = phase === 'countdown' || phase === 'recording';
  return (
    <Touchable
      label={LABELS[phase]}
      isDisabled={!isStartable && !isStoppable}
      onPress={isStoppable ? onStop : onStart}
      style={styles.shutter}>
      {isStoppable && <View style={styles.stopSquare} />}
      {phase === 'saving' && (
        <ActivityIndicator aria-hidden color={colors.background} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 5,
    borderColor: colors.recording,
    backgroundColor: colors.text,
  },
  stopSquare: {
    width: 28,
    height: 28,
    borderRadius: 7,
    backgroundColor: colors.background,
  },
});

export default Shutter;
