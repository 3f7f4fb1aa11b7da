import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {listFootageGroups} from '../../tools/shoots/footageGroups';
import {getAssetName} from '../../tools/shoots/labels';
import AppText from '../common/AppText';
import EmptyState from '../common/EmptyState';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import FootageTile, {TILE_ASPECT_RATIO} from './FootageTile';
import PlanList from './PlanList';
import {useAssetMenu} from './useAssetMenu';

// Wide enough for the longest status badge.
const MIN_TILE_WIDTH = 118;

const EMPTY_STATE = {
  icon: 'film-outline',
  title: 'No footage yet',
  message: 'Record a take, or import videos and photos from your library.',
};
const PARTIAL_STATE = {
  icon: 'cloud-offline-outline',
  title: 'Footage not loaded',
  message: 'Clips already in this shoot appear when you are back online.',
};

/** Splits a group into rows of `columnCount` cells. A null cell is the group's Add tile. */
const splitIntoRows = (group, columnCount) => {
  const cells = group.importOptions ? [...group.assets, null] : group.assets;
  return Array.from(
    {length: Math.ceil(cells.length / columnCount)},
    (_, rowIndex) => ({
      group,
      isFirst: rowIndex === 0,
      cells: cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    }),
  );
};

const FootageTab = ({shoot, onImport, ...listProps}) => {
  const {openAsset, retryAsset, assetSheet} = useAssetMenu(shoot);
  const {width, fontScale} = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor(width / (MIN_TILE_WIDTH * fontScale)),
  );
  const isEmpty = shoot.assets.length === 0;
  const rows = isEmpty
    ? []
    : listFootageGroups(shoot).flatMap(group =>
        splitIntoRows(group, columnCount),
      );
  const emptyState = shoot.isPartial ? PARTIAL_STATE : isEmpty && EMPTY_STATE;

  const renderCell = (asset, group) =>
    asset ? (
      <FootageTile
        asset={asset}
        name={getAssetName(shoot, asset)}
        onPress={() => openAsset(asset)}
        onRetry={() => retryAsset(asset)}
      />
    ) : (
      <Touchable
        label={`Add ${group.title.toLowerCase()}`}
        onPress={() => onImport(group.importOptions)}
        style={styles.addTile}>
        <Icon name="add" color="textSecondary" />
        <AppText variant="detail" color="textSecondary">
          Add
        </AppText>
      </Touchable>
    );

  const renderRow = ({group, isFirst, cells}) => (
    <View>
      {isFirst && (
        <AppText
          role="heading"
          variant="label"
          color="textMuted"
          style={styles.groupTitle}>
          {group.title}
        </AppText>
      )}
      <View style={styles.row}>
        {cells.map(asset => (
          <View
            key={asset?.id ?? 'add'}
            style={[styles.cell, {width: `${100 / columnCount}%`}]}>
            {renderCell(asset, group)}
          </View>
        ))}
      </View>
    </View>
  );

  return (
    <>
      <PlanList
        rows={rows}
        renderRow={renderRow}
        footer={emptyState && <EmptyState {...emptyState} />}
        {...listProps}
      />
      {assetSheet}
    </>
  );
};

const styles = StyleSheet.create({
  groupTitle: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
  },
  row: {flexDirection: 'row', paddingHorizontal: spacing.md},
  cell: {padding: spacing.xs},
  addTile: {
    aspectRatio: TILE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});

export default FootageTab;
