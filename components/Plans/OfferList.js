import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {estimateVideoCount} from '../../tools/billing/plan';
import AppText from '../common/AppText';
import RadioCard from '../common/RadioCard';

const describePlan = ({creditCount}, costs) =>
  `${creditCount} credits a month, about ${estimateVideoCount(creditCount, costs)} videos. ` +
  "Unused plan credits don't carry over.";

const OfferList = ({offers, costs, selectedId, isDisabled, onSelect}) => {
  const plans = offers.filter(offer => offer.kind === 'plan');
  const packs = offers.filter(offer => offer.kind === 'pack');

  const renderOffer = (offer, title, detail) => (
    <RadioCard
      key={offer.id}
      title={title}
      detail={detail}
      value={offer.displayPrice}
      isSelected={offer.id === selectedId}
      isDisabled={isDisabled}
      onPress={() => onSelect(offer.id)}
    />
  );

  return (
    <View role="radiogroup" style={styles.list}>
      {plans.map(plan =>
        renderOffer(plan, 'Monthly', describePlan(plan, costs)),
      )}
      {packs.length > 0 && (
        <AppText variant="label" color="textSecondary" style={styles.label}>
          Credit packs · never expire
        </AppText>
      )}
      {packs.map(pack =>
        renderOffer(
          pack,
          `${pack.creditCount} credits`,
          `About ${estimateVideoCount(pack.creditCount, costs)} videos`,
        ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  label: {marginTop: spacing.sm},
});

export default OfferList;
