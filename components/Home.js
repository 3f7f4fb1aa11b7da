import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../constants/theme';
import {useNewShoot} from '../tools/shoots/useNewShoot';
import {usePreference} from '../tools/usePreference';
import FailedPostNotice from './Calendar/FailedPostNotice';
import PostNextCard from './Calendar/PostNextCard';
import BrandBar from './common/BrandBar';
import Button from './common/Button';
import IconButton from './common/IconButton';
import Screen from './common/Screen';
import UnderlineTabs from './common/UnderlineTabs';
import ShootList from './Home/ShootList';

const FILTER_TABS = [
  {key: 'all', title: 'All'},
  {key: 'in_progress', title: 'In progress'},
  {key: 'ready', title: 'Ready'},
];

const EMPTY_STATES = {
  all: {
    icon: 'film-outline',
    title: 'No shoots yet',
    message: 'Pick an idea and Takelark writes the script and the shot list.',
  },
  in_progress: {
    icon: 'checkmark-done-outline',
    title: 'Nothing in progress',
    message: 'Pick an idea to start your next video.',
  },
  ready: {
    icon: 'play-outline',
    title: 'No finished videos yet',
    message: 'A shoot appears here once you have exported it.',
  },
};

const Home = ({navigation}) => {
  const [filter, setFilter] = useState('all');
  const [layout, setLayout] = usePreference('shootLayout', 'grid');
  const createShoot = useNewShoot();
  const otherLayout = layout === 'grid' ? 'list' : 'grid';

  const header = (
    <>
      <FailedPostNotice style={styles.card} />
      <PostNextCard style={styles.card} />
      <UnderlineTabs
        tabs={FILTER_TABS}
        selectedKey={filter}
        onSelect={setFilter}>
        <IconButton
          icon={`${otherLayout}-outline`}
          label={`Show as a ${otherLayout}`}
          size={20}
          color="textSecondary"
          onPress={() => setLayout(otherLayout)}
          style={styles.layoutButton}
        />
      </UnderlineTabs>
    </>
  );

  return (
    <Screen isTab>
      <BrandBar />
      <ShootList
        filter={filter}
        layout={layout}
        header={header}
        emptyState={EMPTY_STATES[filter]}
      />
      <Button
        title="New shoot"
        icon="add"
        onPress={() =>
          navigation.navigate('ShootPlan', {shootId: createShoot()})
        }
        style={styles.floatingButton}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.lg, marginVertical: spacing.xs},
  layoutButton: {marginRight: spacing.xs},
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
});

export default Home;
