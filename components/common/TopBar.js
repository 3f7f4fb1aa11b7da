import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** `children` sit at the trailing edge. */
const TopBar = ({title, isModal, onBack, children}) => {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
        style={styles.backButton}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
  },
  backButton: {marginLeft: -spacing.md, marginRight: -spacing.sm},
  title: {flex: 1},
});

export default TopBar;
