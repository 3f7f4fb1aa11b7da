import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {formatDuration} from '../../tools/format';
import AppText from '../common/AppText';

const TimerPill = ({isRecording}) => {
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (!isRecording) {
      return undefined;
    }
    const startTime = Date.now();
    setElapsedMs(0);
    const timer = setInterval(() => setElapsedMs(Date.now() - startTime), 1000);
    return () => clearInterval(timer);
  }, [isRecording]);

  return (
    <View accessible role="timer" style={styles.pill}>
      <View style={[styles.dot, isRecording && styles.recordingDot]} />
      <AppText variant="heading" isTabular>
        {formatDuration(elapsedMs)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dot: {
    width: 9,
    height: 9,
    borderRadius: radii.full,
    backgroundColor: colors.textMuted,
  },
  recordingDot: {backgroundColor: colors.recording},
});

export default TimerPill;
