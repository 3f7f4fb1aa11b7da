import {useIsFocused, useNavigation} from '@react-navigation/native';

import {useEditStore} from '../../tools/editing/EditsContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

/** Asks which of two copies of the Edit to keep. Closing it leaves the screen and keeps both. */
const ConflictSheet = ({shootId}) => {
  const store = useEditStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    isFocused && (
      <Sheet
        title="Edited on another phone"
        onClose={() => navigation.goBack()}>
        <AppText color="textSecondary">
          This video was also changed on another phone. Which edit do you want
          to keep?
        </AppText>
        <Button
          title="Keep this phone's edit"
          onPress={() => store.keepLocalCopy(shootId)}
        />
        <Button
          title="Use the other phone's edit"
          variant="secondary"
          onPress={() => store.keepRemoteCopy(shootId)}
        />
      </Sheet>
    )
  );
};

export default ConflictSheet;
