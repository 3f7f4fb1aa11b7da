import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {describePlanStatus, STORES} from '../../tools/billing/plan';
import {useServices} from '../../tools/ServicesContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';

const CurrentPlanCard = ({plan}) => {
  const {links} = useServices();
  return (
    <Card hasGradient style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" color="accentText">
          Your plan
        </AppText>
        <AppText variant="heading">Monthly</AppText>
        <AppText
          variant="detail"
          color={plan.state === 'grace_period' ? 'warning' : 'textSecondary'}>
          {describePlanStatus(plan)}
        </AppText>
      </View>
      <Button
        title="Manage"
        label={`Manage your plan in ${STORES[plan.store].name}`}
        variant="secondary"
        isCompact
        onPress={() => links.openUrl(STORES[plan.store].subscriptionsUrl)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, gap: 2},
});

export default CurrentPlanCard;
