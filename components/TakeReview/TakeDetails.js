import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {createLook} from '../../constants/looks';
import {spacing} from '../../constants/theme';
import {getVideoUri} from '../../tools/shoots/shootModel';
import {useUploads} from '../../tools/uploads/UploadsContext';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';
import ClipPlayer from '../common/ClipPlayer';
import LookPicker from '../common/LookPicker';
import PortraitFrame from '../common/PortraitFrame';
import ScrollBody from '../common/ScrollBody';
import {useRecorderPreferences} from '../Recorder/useRecorderPreferences';
import TitleField from '../ShootPlan/TitleField';
import SoundStatus from './SoundStatus';
import {useSoundCheck} from './useSoundCheck';

const NATURAL_LOOK = createLook({id: 'natural', hasRetouch: false});

const TakeDetails = ({shoot, take}) => {
  const navigation = useNavigation();
  const {updateAsset} = useUploads();
  const [, updatePreferences] = useRecorderPreferences(take.role);
  const soundState = useSoundCheck(take);
  const look = take.look ?? NATURAL_LOOK;
  const uri = getVideoUri(take);
  // B-roll is muted, so its sound does not matter.
  const isMain = take.role === 'main';

  const changeLook = lookId => {
    updateAsset(shoot.id, take.id, {look: createLook({...look, id: lookId})});
    updatePreferences({lookId});
  };
  const keepTake = role => {
    updateAsset(shoot.id, take.id, {role, isKept: true, isArchived: false});
    navigation.popTo('ShootPlan', {shootId: shoot.id, tab: 'footage'});
  };
  const recordAgain = () => {
    updateAsset(shoot.id, take.id, {isArchived: true});
    navigation.replace('Recorder', {
      shootId: shoot.id,
      role: take.role,
      shotIndex: take.shotIndex ?? undefined,
    });
  };

  return (
    <>
      <ScrollBody contentStyle={styles.content}>
        <TitleField shoot={shoot} />
        <PortraitFrame style={styles.player}>
          {uri && (
            <ClipPlayer
              key={take.localUri}
              uri={uri}
              colorLayers={look.colorLayers}
            />
          )}
        </PortraitFrame>
        <LookPicker lookId={look.id} onChange={changeLook} />
      </ScrollBody>
      {isMain && (
        <ActionBar style={styles.sound}>
          <SoundStatus soundState={soundState} />
        </ActionBar>
      )}
      {isMain && soundState === 'silent' ? (
        <ActionBar style={styles.actions}>
          <Button
            title="Keep as b-roll"
            variant="secondary"
            onPress={() => keepTake('broll')}
            style={styles.action}
          />
          <Button
            title="Try again"
            icon="refresh"
            onPress={recordAgain}
            style={styles.action}
          />
        </ActionBar>
      ) : (
        <ActionBar style={styles.actions}>
          <Button
            title="Retake"
            icon="refresh"
            variant="secondary"
            onPress={recordAgain}
            style={styles.action}
          />
          <Button
            title="Keep"
            icon="checkmark"
            onPress={() => keepTake(take.role)}
            style={styles.action}
          />
        </ActionBar>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingVertical: 0},
  player: {minHeight: 180},
  sound: {paddingBottom: 0},
  actions: {flexDirection: 'row'},
  action: {flex: 1},
});

export default TakeDetails;
