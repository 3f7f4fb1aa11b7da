import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {createOfflineError} from '../../tools/api/errors';
import {STORES} from '../../tools/billing/plan';
import {useIsOnline} from '../../tools/connectivity';
import ActionBar from '../common/ActionBar';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import LegalLinks from './LegalLinks';

const INFORMATION = {icon: 'information-circle-outline', color: 'accentText'};
const SUCCESS = {icon: 'checkmark-circle-outline', color: 'success'};
const WAITING = {icon: 'time-outline', color: 'warning'};

const OUTCOME_NOTICES = {
  purchased: {...SUCCESS, title: 'Thank you. Your credits are ready.'},
  restored: {...SUCCESS, title: 'Your purchases are restored.'},
  cancelled: {
    ...INFORMATION,
    title: 'Purchase cancelled',
    message: "You weren't charged.",
  },
  nothingToRestore: {
    ...INFORMATION,
    title: 'Nothing to restore',
    message:
      'The store has no active plan for you. Pack credits stay with your account.',
  },
  pending: {
    ...WAITING,
    title: 'Waiting for your payment',
    message: 'Your credits arrive once the store confirms it.',
  },
  undelivered: {
    ...WAITING,
    title: 'Your payment went through',
    message: "We couldn't add the credits yet. You won't be charged again.",
  },
  failed: {
    title: "The purchase didn't go through",
    message: 'Check your payment method and try again.',
  },
};

const describeOffer = ({kind, creditCount, displayPrice, store}) =>
  kind === 'plan'
    ? {
        title: `Subscribe for ${displayPrice} a month`,
        terms: `Renews monthly until you cancel in ${STORES[store].name}.`,
      }
    : {
        title: `Buy ${creditCount} credits for ${displayPrice}`,
        terms: 'One payment. Spent after any plan credits.',
      };

const PurchaseBar = ({
  offer,
  outcome,
  error,
  isLoading,
  onPurchase,
  onDeliver,
}) => {
  const isOnline = useIsOnline();
  const {title, terms} = describeOffer(offer);
  const isUndelivered = outcome === 'undelivered';
  return (
    <ActionBar style={styles.bar}>
      {outcome && <Notice {...OUTCOME_NOTICES[outcome]} />}
      <ErrorNotice error={isOnline ? error : createOfflineError()} />
      <Button
        title={isUndelivered ? 'Add my credits' : title}
        isLoading={isLoading}
        isDisabled={!isOnline}
        onPress={isUndelivered ? onDeliver : onPurchase}
      />
      <AppText variant="detail" color="textMuted" isCentered>
        {terms}
      </AppText>
      <LegalLinks style={styles.links} />
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, borderTopColor: colors.border},
  links: {marginTop: -spacing.lg, marginBottom: -spacing.md},
});

export default PurchaseBar;
