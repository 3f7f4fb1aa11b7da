import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useCredits} from '../tools/api/credits';
import {useCheckout} from '../tools/billing/useCheckout';
import {useOffers} from '../tools/billing/useOffers';
import {useToast} from '../tools/ToastContext';
import Button from './common/Button';
import EmptyState from './common/EmptyState';
import QueryPlaceholder from './common/QueryPlaceholder';
import Screen from './common/Screen';
import ScrollBody from './common/ScrollBody';
import TopBar from './common/TopBar';
import BalanceRow from './Plans/BalanceRow';
import CurrentPlanCard from './Plans/CurrentPlanCard';
import OfferList from './Plans/OfferList';
import PlansHeading from './Plans/PlansHeading';
import PurchaseBar from './Plans/PurchaseBar';

const OFFER_SKELETON_HEIGHTS = [92, 75, 75, 75];
const SCREEN_SKELETON_HEIGHTS = [150, ...OFFER_SKELETON_HEIGHTS];

/** With the `action` parameter, closes as soon as the balance covers that paid action. */
const Plans = ({navigation, route}) => {
  const action = route.params?.action;
  const isFocused = useIsFocused();
  const {showToast} = useToast();
  const creditsQuery = useCredits();
  const offersQuery = useOffers();
  const checkoutMutation = useCheckout();
  const [selectedId, setSelectedId] = useState(null);

  const credits = creditsQuery.data;
  const {outcome, transaction} = checkoutMutation.data ?? {};
  const offers = offersQuery.data?.filter(
    offer => offer.kind === 'pack' || !credits?.plan,
  );
  const selectedOffer =
    offers?.find(offer => offer.id === selectedId) ?? offers?.[0];
  const isPurchaseAvailable = Boolean(credits && selectedOffer);
  const shouldResume =
    isFocused && credits?.totalCredits >= credits?.costs[action];

  useEffect(() => {
    if (shouldResume) {
      showToast('Your credits are ready.');
      navigation.goBack();
    }
  }, [shouldResume, navigation, showToast]);

  const purchaseOffer = () =>
    checkoutMutation.mutate(checkout =>
      checkout.purchaseProduct(selectedOffer.id),
    );
  const deliverPurchase = () =>
    checkoutMutation.mutate(checkout => checkout.deliverPurchase(transaction));
  const restorePurchases = () =>
    checkoutMutation.mutate(checkout => checkout.restorePurchases());

  const renderOffers = () => {
    if (!offers) {
      return (
        <QueryPlaceholder
          query={offersQuery}
          rowHeights={OFFER_SKELETON_HEIGHTS}
        />
      );
    }
    if (offers.length === 0) {
      return (
        <EmptyState
          icon="storefront-outline"
          title="Purchases aren't available"
          message="The credits you have still work. Contact Takelark support to add more."
        />
      );
    }
    return (
      <OfferList
        offers={offers}
        costs={credits.costs}
        selectedId={selectedOffer.id}
        isDisabled={checkoutMutation.isPending}
        onSelect={setSelectedId}
      />
    );
  };

  return (
    <Screen hasGlow>
      <TopBar isModal>
        {isPurchaseAvailable && (
          <Button
            title="Restore"
            label="Restore purchases"
            variant="plain"
            isDisabled={checkoutMutation.isPending}
            onPress={restorePurchases}
          />
        )}
      </TopBar>
      <ScrollBody>
        {credits ? (
          <>
            <PlansHeading action={action} credits={credits} />
            {credits.plan && <CurrentPlanCard plan={credits.plan} />}
            {renderOffers()}
            <BalanceRow credits={credits} />
          </>
        ) : (
          <QueryPlaceholder
            query={creditsQuery}
            rowHeights={SCREEN_SKELETON_HEIGHTS}
          />
        )}
      </ScrollBody>
      {isPurchaseAvailable && (
        <PurchaseBar
          offer={selectedOffer}
          outcome={outcome}
          error={checkoutMutation.error}
          isLoading={checkoutMutation.isPending}
          onPurchase={purchaseOffer}
          onDeliver={deliverPurchase}
        />
      )}
    </Screen>
  );
};

export default Plans;
