import {StyleSheet, useWindowDimensions} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {getSaveState} from '../../tools/editing/editRecord';
import {useEditStore} from '../../tools/editing/EditsContext';
import {useToast} from '../../tools/ToastContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

// A narrower top bar has room for the icon only.
const MIN_WIDTH_FOR_TITLE = 360;

const CONTENT_BY_STATE = {
  saved: {
    icon: 'cloud-done-outline',
    title: 'Saved',
    color: 'textMuted',
    message: 'All your changes are saved.',
  },
  saving: {
    icon: 'cloud-upload-outline',
    title: 'Saving',
    color: 'textMuted',
    message: 'Saving your changes.',
  },
  savedLocally: {
    icon: 'cloud-offline-outline',
    title: 'On phone',
    color: 'warning',
    message: "Saved on this phone. Your changes sync when you're back online.",
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'Not saved',
    color: 'danger',
    message: "Your last change couldn't be saved. Trying again.",
  },
};

/** Shows the save state. A press explains it and retries. */
const SaveIndicator = ({record}) => {
  const store = useEditStore();
  const {showToast} = useToast();
  const {width, fontScale} = useWindowDimensions();
  const {icon, title, color, message} = CONTENT_BY_STATE[getSaveState(record)];
  const retrySave = () => {
    showToast(message);
    store.flushChanges(record.shootId);
  };
  return (
    <Touchable label={title} onPress={retrySave} style={styles.indicator}>
      <Icon name={icon} size={18} color={color} />
      {width / fontScale >= MIN_WIDTH_FOR_TITLE && (
        <AppText variant="detail" color={color} style={styles.title}>
          {title}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.xs,
  },
  title: {minWidth: 40},
});

export default SaveIndicator;
