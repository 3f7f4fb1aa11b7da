import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors} from '../../constants/theme';
import {getErrorMessage} from '../../tools/api/errors';
import {countPendingAssets} from '../../tools/editing/footageStatus';
import {useToast} from '../../tools/ToastContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import TopBarButton from './TopBarButton';

/** Starts the export and opens its screen. With footage still on its way, that screen asks first. */
const ExportButton = ({shoot, exporter}) => {
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {mutation, cost, appendCost, disabledReason, isExported} = exporter;
  const shouldStart = !isExported && countPendingAssets(shoot) === 0;

  const openExport = () => navigation.navigate('Export', {shootId: shoot.id});
  const startExport = () =>
    mutation.mutate(undefined, {
      onSuccess: render => render && openExport(),
      onError: error => showToast(getErrorMessage(error)),
    });

  return (
    <TopBarButton
      title="Export"
      isPrimary
      label={shouldStart ? appendCost('Export') : 'Export'}
      aria-busy={mutation.isPending}
      isDisabled={Boolean(disabledReason) || mutation.isPending}
      onPress={shouldStart ? startExport : openExport}>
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
    </TopBarButton>
  );
};

const styles = StyleSheet.create({
  cost: {flexDirection: 'row', alignItems: 'center', gap: 1},
});

export default ExportButton;
