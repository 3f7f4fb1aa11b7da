import {StyleSheet} from 'react-native';

import Notice from '../common/Notice';
import StatusBadge from '../common/StatusBadge';

const BADGES = {
  audible: {text: 'Sound recorded', color: 'success'},
  checking: {text: 'Checking sound', color: 'accentText'},
  unchecked: {text: 'Sound not checked yet', color: 'warning'},
};

const SoundStatus = ({soundState}) =>
  soundState === 'silent' ? (
    <Notice
      icon="mic-off-outline"
      title="No audio detected"
      message="Check that nothing is covering or using the microphone."
    />
  ) : (
    <StatusBadge {...BADGES[soundState]} style={styles.badge} />
  );

const styles = StyleSheet.create({
  badge: {alignSelf: 'center'},
});

export default SoundStatus;
