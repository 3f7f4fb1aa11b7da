import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {SHOOT_LIMITS} from '../../tools/shoots/limits';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import PlanList from './PlanList';
import ShotCard from './ShotCard';
import ShotSheet from './ShotSheet';

const ShotListTab = ({shoot, onImport, onShowScript, ...listProps}) => {
  const [editedShotIndex, setEditedShotIndex] = useState(null);
  const shotCount = shoot.shotList.length;
  const addAction = {
    title: 'Add a shot',
    icon: 'add',
    variant: 'secondary',
    onPress: () => setEditedShotIndex(shotCount),
  };
  const scriptAction = {
    title: 'Start with a script',
    variant: 'secondary',
    onPress: onShowScript,
  };

  const footer =
    shotCount === 0 ? (
      <EmptyState
        icon="list-outline"
        title="No shots planned"
        message="List what to film. Each b-roll shot plays over its line."
        action={shoot.script ? addAction : scriptAction}
      />
    ) : (
      shotCount < SHOOT_LIMITS.shotList.maxItems && (
        <Button {...addAction} isCompact style={styles.addButton} />
      )
    );

  return (
    <>
      <PlanList
        rows={shoot.shotList}
        renderRow={(shot, shotIndex) => (
          <ShotCard
            shoot={shoot}
            shotIndex={shotIndex}
            onEdit={() => setEditedShotIndex(shotIndex)}
            onImport={onImport}
          />
        )}
        footer={footer}
        {...listProps}
      />
      {editedShotIndex !== null && (
        <ShotSheet
          shoot={shoot}
          shotIndex={editedShotIndex}
          onClose={() => setEditedShotIndex(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  addButton: {
    alignSelf: 'flex-start',
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
  },
});

export default ShotListTab;
