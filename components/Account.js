import {format} from 'date-fns';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../constants/theme';
import {useAccount} from '../tools/api/account';
import {useCredits} from '../tools/api/credits';
import DeleteAccountSheet from './Account/DeleteAccountSheet';
import AppText from './common/AppText';
import Button from './common/Button';
import Card from './common/Card';
import QueryPlaceholder from './common/QueryPlaceholder';
import Screen from './common/Screen';
import ScrollBody from './common/ScrollBody';
import TopBar from './common/TopBar';
import CurrentPlanCard from './Plans/CurrentPlanCard';
import LegalLinks from './Plans/LegalLinks';

const SKELETON_HEIGHTS = [126];

const AccountDetail = ({label, value}) => (
  <View accessible>
    <AppText variant="detail" color="textMuted">
      {label}
    </AppText>
    <AppText variant="reading">{value}</AppText>
  </View>
);

const Account = () => {
  const query = useAccount();
  const plan = useCredits().data?.plan;
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen>
      <TopBar title="Account" />
      <ScrollBody>
        {query.data ? (
          <Card style={styles.card}>
            <AccountDetail label="Email" value={query.data.email} />
            <AccountDetail
              label="Joined"
              value={format(query.data.createdAt, 'd MMMM yyyy')}
            />
          </Card>
        ) : (
          <QueryPlaceholder query={query} rowHeights={SKELETON_HEIGHTS} />
        )}
        {plan && <CurrentPlanCard plan={plan} />}
        <Card style={styles.card}>
          <AppText role="heading" variant="heading">
            Leaving Takelark?
          </AppText>
          <AppText color="textSecondary">
            Deleting your account removes your brand, footage, videos, credits
            and connections from Takelark and from this phone. Posts that are
            already published stay up.
          </AppText>
          <AppText color="textSecondary">
            It doesn't end a subscription. Cancel that in the store where you
            bought it.
          </AppText>
          <Button
            title="Delete account"
            icon="trash-outline"
            variant="danger"
            onPress={() => setIsDeleting(true)}
          />
        </Card>
        <LegalLinks />
      </ScrollBody>
      {isDeleting && (
        <DeleteAccountSheet onClose={() => setIsDeleting(false)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});

export default Account;
