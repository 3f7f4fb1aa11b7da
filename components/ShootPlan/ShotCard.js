import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {getAssetBadge} from '../../tools/shoots/labels';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ProgressBadge from '../common/ProgressBadge';
import AssetThumbnail from './AssetThumbnail';

const FILMED_BADGE = {text: 'Filmed', color: 'success'};

const describeKind = ({kind, scriptLineIndex}) => {
  if (kind === 'main') {
    return 'On camera';
  }
  return scriptLineIndex === null
    ? 'B-roll'
    : `B-roll · line ${scriptLineIndex + 1}`;
};

/** Main footage that belongs to no shot is a take of the whole script, so it covers every main shot. */
const findShotAsset = ({assets, shotList}, shotIndex) =>
  assets
    .filter(asset => !asset.isArchived)
    .findLast(asset =>
      asset.shotIndex === null
        ? asset.role === 'main' && shotList[shotIndex].kind === 'main'
        : asset.shotIndex === shotIndex,
    );

const ShotCard = ({shoot, shotIndex, onEdit, onImport}) => {
  const navigation = useNavigation();
  const shot = shoot.shotList[shotIndex];
  const asset = findShotAsset(shoot, shotIndex);
  const target = {shootId: shoot.id, shotIndex, role: shot.kind};
  const shotName = `shot ${shotIndex + 1}`;

  const importShot = () =>
    onImport({
      ...target,
      selectionLimit: 1,
      mediaTypes: shot.kind === 'main' ? ['videos'] : undefined,
    });

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="label" color="accentText">
            {describeKind(shot)}
          </AppText>
          <AppText>{shot.description}</AppText>
          {asset && (
            <ProgressBadge {...(getAssetBadge(asset) ?? FILMED_BADGE)} />
          )}
        </View>
        {asset && <AssetThumbnail asset={asset} style={styles.thumbnail} />}
      </View>
      <View style={styles.actions}>
        <Button
          title="Record"
          label={`Record ${shotName}`}
          icon="videocam-outline"
          variant={asset ? 'secondary' : 'tonal'}
          isCompact
          onPress={() => navigation.navigate('Recorder', target)}
        />
        <Button
          title="Import"
          label={`Import ${shotName}`}
          icon="images-outline"
          variant="secondary"
          isCompact
          onPress={importShot}
        />
        <IconButton
          icon="pencil-outline"
          label={`Edit ${shotName}`}
          size={18}
          color="textMuted"
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    padding: spacing.md,
  },
  content: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  text: {flex: 1, gap: spacing.xs},
  thumbnail: {width: 54, height: 68},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  editButton: {marginLeft: 'auto'},
});

export default ShotCard;
