import {useNavigation} from '@react-navigation/native';
import {LinearGradient} from 'expo-linear-gradient';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {createLook} from '../../constants/looks';
import {applyOpacity, colors, sizes, spacing} from '../../constants/theme';
import {useServices} from '../../tools/ServicesContext';
import {useShootChanges} from '../../tools/shoots/ShootChangesContext';
import AppText from '../common/AppText';
import ColorLayers from '../common/ColorLayers';
import ConfirmSheet from '../common/ConfirmSheet';
import IconButton from '../common/IconButton';
import PaceSlider from '../common/PaceSlider';
import RecorderNotice from './RecorderNotice';
import RecorderToolbar from './RecorderToolbar';
import Shutter from './Shutter';
import Teleprompter from './Teleprompter';
import TimerPill from './TimerPill';
import {useRecorderPreferences} from './useRecorderPreferences';
import {useTakeRecording} from './useTakeRecording';

const OVERLAY_COLOR = applyOpacity(colors.background, 0.66);
const CLEAR_COLOR = applyOpacity(colors.background, 0);
const UNSCRIPTED_HINTS = {
  main: 'No script, so say it in your own words.',
  broll: 'Film a few steady seconds.',
};

const CaptureView = ({shoot, role, shotIndex, limits, onCameraError}) => {
  const navigation = useNavigation();
  const {Viewfinder} = useServices().camera;
  const {updateShoot} = useShootChanges();
  const [preferences, updatePreferences] = useRecorderPreferences(role);
  const {lookId, hasRetouch, textSize, facing} = preferences;
  const [paceWpm, setPaceWpm] = useState(shoot.paceWpm);
  const [isPaused, setIsPaused] = useState(false);
  const [readyFacing, setReadyFacing] = useState(null);
  const look = createLook({id: lookId, hasRetouch});
  const {
    viewfinderRef,
    phase,
    countdownSeconds,
    startCountdown,
    stopTake,
    saveTake,
    discardPrompt,
  } = useTakeRecording({
    takeFields: {shootId: shoot.id, role, shotIndex, look},
    limits,
  });
  const hasScript = role === 'main' && shoot.script.trim() !== '';
  const isRecording = phase === 'recording';

  const savePace = value => {
    setPaceWpm(value);
    updateShoot(shoot.id, {paceWpm: value});
  };

  return (
    <View style={styles.screen}>
      {/* iOS reports readiness once per mount, so a flip mounts a new camera. */}
      <Viewfinder
        key={facing}
        ref={viewfinderRef}
        facing={facing}
        onReady={() => setReadyFacing(facing)}
        onError={onCameraError}
        style={StyleSheet.absoluteFill}
      />
      <ColorLayers layers={look.colorLayers} />
      <SafeAreaView edges={['top']} style={styles.top}>
        <View style={styles.statusRow}>
          <IconButton
            icon="close"
            label="Close"
            onPress={() => navigation.goBack()}
          />
          <TimerPill isRecording={isRecording} />
          <View style={styles.pauseSlot}>
            {hasScript && isRecording && (
              <IconButton
                icon={isPaused ? 'play-circle-outline' : 'pause-circle-outline'}
                size={28}
                label={isPaused ? 'Resume the text' : 'Pause the text'}
                onPress={() => setIsPaused(!isPaused)}
              />
            )}
          </View>
        </View>
        {hasScript ? (
          <Teleprompter
            script={shoot.script}
            paceWpm={paceWpm}
            textSize={textSize}
            isScrolling={isRecording && !isPaused}
            isPaused={isPaused}
          />
        ) : (
          <AppText
            variant="heading"
            isCentered
            numberOfLines={4}
            style={styles.hint}>
            {shoot.shotList[shotIndex]?.description ?? UNSCRIPTED_HINTS[role]}
          </AppText>
        )}
      </SafeAreaView>
      <LinearGradient
        colors={[OVERLAY_COLOR, CLEAR_COLOR, CLEAR_COLOR, OVERLAY_COLOR]}
        locations={[0, 0.16, 0.84, 1]}
        style={styles.middle}>
        {phase === 'countdown' && (
          <AppText
            variant="display"
            aria-live="assertive"
            allowFontScaling={false}
            style={styles.countdown}>
            {countdownSeconds}
          </AppText>
        )}
      </LinearGradient>
      <SafeAreaView edges={['bottom']} style={styles.bottom}>
        <RecorderNotice phase={phase} limits={limits} onRetrySave={saveTake} />
        {hasScript && (
          <PaceSlider
            isCompact
            paceWpm={paceWpm}
            onChange={setPaceWpm}
            onCommit={savePace}
          />
        )}
        <RecorderToolbar
          preferences={preferences}
          onChange={updatePreferences}
          hasScript={hasScript}
          isLocked={phase !== 'idle'}>
          <Shutter
            phase={phase}
            isReady={readyFacing === facing && !limits.isStorageFull}
            onStart={startCountdown}
            onStop={stopTake}
          />
        </RecorderToolbar>
      </SafeAreaView>
      {discardPrompt && (
        <ConfirmSheet
          title="Discard this take?"
          message="It couldn't be saved. Free up some space and retry to keep it."
          confirmTitle="Discard"
          {...discardPrompt}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  top: {flexShrink: 1, backgroundColor: OVERLAY_COLOR},
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  pauseSlot: {width: sizes.touchTarget},
  hint: {padding: spacing.lg},
  middle: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
  },
  countdown: {
    position: 'absolute',
    fontSize: 120,
    lineHeight: 140,
    padding: spacing.lg,
    textShadowColor: colors.scrim,
    textShadowRadius: 16,
  },
  bottom: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: 0,
    backgroundColor: OVERLAY_COLOR,
  },
});

export default CaptureView;
