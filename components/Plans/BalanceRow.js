import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {formatCount} from '../../tools/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const BalanceRow = ({credits}) => {
  const navigation = useNavigation();
  const planText = formatCount(credits.planCredits, 'plan credit');
  const packText = formatCount(credits.packCredits, 'pack credit');
  return (
    <Touchable onPress={() => navigation.navigate('CreditHistory')}>
      <Card style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">Your balance</AppText>
          <AppText variant="detail" color="textMuted" isTabular>
            {`${planText} · ${packText}`}
          </AppText>
        </View>
        <AppText variant="detailStrong" color="accentText">
          History
        </AppText>
        <Icon name="chevron-forward" size={16} color="accentText" />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});

export default BalanceRow;
