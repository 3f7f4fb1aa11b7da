import {format} from 'date-fns';

export const STORES = {
  app_store: {
    name: 'the App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  google_play: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export const describePlanStatus = plan => {
  const date = format(plan.expiresAt, 'd MMMM');
  if (plan.state === 'grace_period') {
    return `Your payment failed. Update it in ${STORES[plan.store].name} by ${date}.`;
  }
  return plan.willRenew ? `Renews on ${date}` : `Ends on ${date}`;
};

/** Counts one batch of ideas, one script and one export for each video. */
export const estimateVideoCount = (creditCount, costs) =>
  Math.floor(creditCount / (costs.ideas + costs.script + costs.render));
