import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {listFootageGroups} from '../../tools/shoots/footageGroups';
import {getAssetName} from '../../tools/shoots/labels';
import {hasCut} from '../../tools/shoots/shootModel';
import AppText from '../common/AppText';
import EmptyState from '../common/EmptyState';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import CutCard from './CutCard';
import FootageTile, {TILE_ASPECT_RATIO} from './FootageTile';
import PlanList from './PlanList';
import {useAssetMenu} from './useAssetMenu';

// Wide enough for the longest status badge.
const MIN_TILE_WIDTH = 106;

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

/** Follows a group's tiles. In an empty group it is a slim row. */
const AddTile = ({group, onImport}) => {
  const label = `Add ${group.title.toLowerCase()}`;
  const isGroupEmpty = group.assets.length === 0;
  return (
    <Touchable
      label={label}
      onPress={() => onImport(group.importOptions)}
      style={[styles.add, isGroupEmpty ? styles.addRow : styles.addTile]}>
      <Icon name="add" color="textSecondary" />
      <AppText variant="detail" color="textSecondary">
        {isGroupEmpty ? label : 'Add'}
      </AppText>
    </Touchable>
  );
};

const FootageTab = ({shoot, onImport, ...listProps}) => {
  const {openAsset, retryAsset, assetSheet} = useAssetMenu(shoot);
  const {width, fontScale} = useWindowDimensions();
  const columnCount = width >= 3 * MIN_TILE_WIDTH * fontScale ? 3 : 2;
  const isEmpty = shoot.assets.length === 0;
  const rows = isEmpty
    ? []
    : listFootageGroups(shoot).flatMap(group =>
        splitIntoRows(group, columnCount),
      );
  const emptyState = shoot.isPartial ? PARTIAL_STATE : EMPTY_STATE;

  const getCellWidth = group =>
    group.assets.length > 0 ? `${100 / columnCount}%` : '100%';

  const renderCell = (asset, group) =>
    asset ? (
      <FootageTile
        asset={asset}
        name={getAssetName(shoot, asset)}
        onPress={() => openAsset(asset)}
        onRetry={() => retryAsset(asset)}
      />
    ) : (
      <AddTile group={group} onImport={onImport} />
    );

  const renderRow = ({group, isFirst, cells}, rowIndex) => (
    <View>
      {rowIndex === 0 && hasCut(shoot) && <CutCard shoot={shoot} />}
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
            style={[styles.cell, {width: getCellWidth(group)}]}>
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
        footer={(isEmpty || shoot.isPartial) && <EmptyState {...emptyState} />}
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
  addTile: {aspectRatio: TILE_ASPECT_RATIO},
  addRow: {flexDirection: 'row', gap: spacing.xs, minHeight: sizes.touchTarget},
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});

export default FootageTab;
