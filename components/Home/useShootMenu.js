import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {getShootTitle} from '../../tools/shoots/labels';
import MenuSheet from '../common/MenuSheet';
import DeleteShootSheet from './DeleteShootSheet';
import RenameSheet from './RenameSheet';

const EDITABLE_STATUSES = ['editable', 'rendering', 'ready'];

/** Returns `openMenu(shoot)`, and the `menuSheet` to render. */
export const useShootMenu = () => {
  const navigation = useNavigation();
  const [menuShoot, openMenu] = useState(null);
  const [nextSheet, setNextSheet] = useState(null);

  const listItems = shoot => {
    const openScreen = name => {
      // The plan goes underneath, so that Back returns through it.
      navigation.navigate('ShootPlan', {shootId: shoot.id});
      navigation.navigate(name, {shootId: shoot.id});
    };
    const isEditable = EDITABLE_STATUSES.includes(shoot.status);
    return [
      !shoot.isRecap && {
        title: 'Record a take',
        icon: 'videocam-outline',
        onPress: () => openScreen('Recorder'),
      },
      isEditable && {
        title: 'Edit video',
        icon: 'cut-outline',
        onPress: () => openScreen('Editor'),
      },
      {
        title: 'Rename',
        icon: 'pencil-outline',
        onPress: () => setNextSheet({Component: RenameSheet, shoot}),
      },
      {
        title: 'Delete shoot',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => setNextSheet({Component: DeleteShootSheet, shoot}),
      },
    ];
  };

  const menuSheet = menuShoot ? (
    <MenuSheet
      title={getShootTitle(menuShoot)}
      items={listItems(menuShoot)}
      onClose={() => openMenu(null)}
    />
  ) : (
    nextSheet && (
      <nextSheet.Component
        shoot={nextSheet.shoot}
        onClose={() => setNextSheet(null)}
      />
    )
  );
  return {openMenu, menuSheet};
};
