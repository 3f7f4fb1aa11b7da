import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {formatDuration} from '../../tools/format';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import CopyField from './CopyField';

/** Shows `code` with its time left, and `renewButton` once it has expired. */
const TimedCode = ({code, expiresAtMs, renewButton}) => {
  const [nowMs, setNowMs] = useState(Date.now);

  // Reads the clock, since timers pause while the owner is in the assistant's app.
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  if (nowMs >= expiresAtMs) {
    return (
      <>
        <Notice
          icon="time-outline"
          color="warning"
          message="Your code has expired."
        />
        {renewButton}
      </>
    );
  }
  return (
    <>
      <CopyField
        name="Code"
        value={code}
        textVariant="title"
        textStyle={styles.code}
      />
      <AppText variant="detail" color="textMuted" isTabular>
        Expires in {formatDuration(expiresAtMs - nowMs)} · Never paste it into a
        chat
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  code: {letterSpacing: 4},
});

export default TimedCode;
