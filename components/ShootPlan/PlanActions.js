import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useShootChanges} from '../../tools/shoots/ShootChangesContext';
import {hasCut} from '../../tools/shoots/shootModel';
import ActionBar from '../common/ActionBar';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import PaceSlider from '../common/PaceSlider';
import Touchable from '../common/Touchable';
import CutStatus from './CutStatus';

const SmallAction = ({title, icon, ...touchableProps}) => (
  <Touchable label={title} style={styles.smallAction} {...touchableProps}>
    <Icon name={icon} />
    <AppText variant="caption" color="textSecondary">
      {title}
    </AppText>
  </Touchable>
);

/** Record and Import lead until there is a cut. Then Edit and Export do. */
const PlanActions = ({shoot, hasPace, isImporting, onImport}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {updateShoot} = useShootChanges();
  const openScreen = name => navigation.navigate(name, {shootId: shoot.id});
  const importProps = {
    title: 'Import',
    icon: 'images-outline',
    onPress: onImport,
  };
  const recordProps = {title: 'Record', onPress: () => openScreen('Recorder')};
  // The panel's colour continues under the home indicator.
  const insetStyle = {
    marginBottom: -insets.bottom,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <ActionBar style={[styles.panel, insetStyle]}>
      {hasPace ? (
        <PaceSlider
          paceWpm={shoot.paceWpm}
          onCommit={paceWpm => updateShoot(shoot.id, {paceWpm})}
          style={styles.pace}
        />
      ) : (
        <CutStatus shoot={shoot} />
      )}
      {hasCut(shoot) ? (
        <View style={styles.row}>
          <SmallAction {...importProps} isDisabled={isImporting} />
          {!shoot.isRecap && (
            <SmallAction {...recordProps} icon="videocam-outline" />
          )}
          <Button
            title="Edit"
            variant="tonal"
            onPress={() => openScreen('Editor')}
            style={styles.narrow}
          />
          <Button
            title="Export"
            onPress={() => openScreen('Export')}
            style={styles.narrow}
          />
        </View>
      ) : (
        <View style={styles.row}>
          <Button
            {...importProps}
            variant="secondary"
            isLoading={isImporting}
            style={styles.narrow}
          />
          {!shoot.isRecap && (
            <Button {...recordProps} icon="videocam" style={styles.wide} />
          )}
        </View>
      )}
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pace: {marginBottom: -spacing.md},
  row: {flexDirection: 'row', gap: spacing.sm},
  narrow: {flexGrow: 1},
  wide: {flexGrow: 4},
  smallAction: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: sizes.control,
  },
});

export default PlanActions;
