import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {colors} from '../../constants/theme';
import Glow from './Glow';

// The tab bar takes the bottom inset itself.
const TAB_EDGES = ['top', 'left', 'right'];

/** The root of every screen. It keeps content clear of the system bars and the keyboard. */
const Screen = ({isTab, hasGlow, children}) => (
  <KeyboardAvoidingView behavior="padding" style={styles.screen}>
    {hasGlow && <Glow />}
    <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.content}>
      {children}
    </SafeAreaView>
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
});

export default Screen;
