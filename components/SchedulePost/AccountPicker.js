import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {PLATFORMS} from '../../constants/platforms';
import {spacing} from '../../constants/theme';
import {isReconnectDue} from '../../tools/api/connections';
import {findVideoProblem} from '../../tools/posts/contentRules';
import Button from '../common/Button';
import Chip from '../common/Chip';
import Notice from '../common/Notice';
import ChipGroup from './ChipGroup';
import FieldNote from './FieldNote';

const AccountPicker = ({
  connections,
  render,
  selectedPlatforms,
  excludedPlatforms,
  problem,
  onExcludedChange,
}) => {
  const navigation = useNavigation();
  const openConnections = () => navigation.navigate('Connections');
  const available = connections.filter(({isAvailable}) => isAvailable);
  const connected = available.filter(({account}) => account);
  const isSelected = platform => selectedPlatforms.includes(platform);
  const expiringNames = connected
    .filter(
      ({platform, account}) => isSelected(platform) && isReconnectDue(account),
    )
    .map(({platform}) => PLATFORMS[platform].name);

  const togglePlatform = platform =>
    onExcludedChange(
      isSelected(platform)
        ? [...excludedPlatforms, platform]
        : excludedPlatforms.filter(other => other !== platform),
    );

  return (
    <View style={styles.picker}>
      <ChipGroup label="Post to">
        {connected.map(connection => (
          <Chip
            key={connection.platform}
            role="checkbox"
            title={PLATFORMS[connection.platform].name}
            icon={PLATFORMS[connection.platform].icon}
            isSelected={isSelected(connection.platform)}
            isDisabled={Boolean(findVideoProblem(render, connection))}
            onPress={() => togglePlatform(connection.platform)}
          />
        ))}
        {connected.length < available.length && (
          <Button
            title={connected.length > 0 ? 'Connect' : 'Connect an account'}
            icon="add"
            variant={connected.length > 0 ? 'secondary' : 'tonal'}
            isCompact
            onPress={openConnections}
          />
        )}
      </ChipGroup>
      <FieldNote color="danger" text={problem} />
      {available.length === 0 && (
        <FieldNote text="Posting isn't available yet. You can still save the video and post it yourself." />
      )}
      {connected.map(connection => (
        <FieldNote
          key={connection.platform}
          color="warning"
          text={findVideoProblem(render, connection)}
        />
      ))}
      {isSelected('facebook') && (
        <FieldNote text="Facebook Reels are always public." />
      )}
      {expiringNames.length > 0 && (
        <Notice
          color="warning"
          message={`Reconnect ${expiringNames.join(' and ')}, so that this post goes out.`}
          action={{title: 'Reconnect', onPress: openConnections}}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {gap: spacing.sm},
});

export default AccountPicker;
