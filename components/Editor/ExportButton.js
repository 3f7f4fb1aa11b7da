import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {getErrorMessage} from '../../tools/api/errors';
import {countPendingAssets} from '../../tools/editing/footageStatus';
import {useToast} from '../../tools/ToastContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** Starts the export and opens its screen. With footage still on its way, that screen asks first. */
const ExportButton = ({shoot, exporter, isDisabled}) => {
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {mutation, cost, appendCost, isExported} = exporter;
  const shouldStart = !isExported && countPendingAssets(shoot) === 0;

  const openExport = () => navigation.navigate('Export', {shootId: shoot.id});
  const startExport = () =>
    mutation.mutate(undefined, {
      onSuccess: render => render && openExport(),
      onError: error => showToast(getErrorMessage(error)),
    });

  return (
    <Touchable
      label={shouldStart ? appendCost('Export') : 'Export'}
      aria-busy={mutation.isPending}
      isDisabled={isDisabled || mutation.isPending}
      onPress={shouldStart ? startExport : openExport}
      style={styles.button}>
      <AppText variant="detailStrong">Export</AppText>
      {mutation.isPending && (
        <ActivityIndicator aria-hidden size="small" color={colors.text} />
      )}
      {!mutation.isPending && shouldStart && cost !== undefined && (
        <View style={styles.cost}>
          <Icon name="flash" size={12} />
          <AppText variant="detailStrong" isTabular>
            {cost}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.primaryButton,
  },
  cost: {flexDirection: 'row', alignItems: 'center', gap: 1},
});

export default ExportButton;
