import {StyleSheet, View} from 'react-native';

import {PLATFORMS} from '../../constants/platforms';
import {spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** A platform's logo and name over one line of detail. It fills the free width of a row. */
const AccountLabel = ({platform, detail, detailColor = 'textMuted'}) => (
  <View style={styles.label}>
    <Icon name={PLATFORMS[platform].icon} size={24} />
    <View style={styles.text}>
      <AppText variant="bodyStrong">{PLATFORMS[platform].name}</AppText>
      <AppText variant="detail" color={detailColor} numberOfLines={1}>
        {detail}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  label: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});

export default AccountLabel;
