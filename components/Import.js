import {useServices} from '../tools/ServicesContext';
import Button from './common/Button';
import EmptyState from './common/EmptyState';
import Notice from './common/Notice';
import Sheet from './common/Sheet';

const EXPLANATIONS = {
  denied: {
    icon: 'lock-closed-outline',
    title: 'Photo access is off',
    message:
      'To import videos and photos, allow Takelark to use your library in Settings.',
  },
  limited: {
    icon: 'images-outline',
    title: 'Photo access is limited',
    message:
      'Some of your videos and photos may not import. Allow full access in Settings, or choose now.',
  },
  pickerFailed: {
    icon: 'cloud-download-outline',
    title: "That didn't open",
    message:
      'It may be stored only in the cloud. Open it in your photos app to download it, then try again.',
  },
};

/** Explains why an import stopped. `problem` is {type, rejections: [{fileName, message}]}. */
const Import = ({
  problem: {type, rejections = []},
  isPicking,
  onPick,
  onClose,
}) => {
  const {links} = useServices();
  const isAboutAccess = type === 'denied' || type === 'limited';
  const openSettings = () => {
    onClose();
    links.openSettings();
  };
  return (
    <Sheet
      title={type === 'rejected' ? 'Not imported' : 'Import'}
      onClose={onClose}>
      {type in EXPLANATIONS && <EmptyState {...EXPLANATIONS[type]} />}
      {rejections.map(({fileName, message}, index) => (
        <Notice key={index} title={fileName} message={message} />
      ))}
      {isAboutAccess && <Button title="Open Settings" onPress={openSettings} />}
      {type !== 'denied' && (
        <Button
          title={isAboutAccess ? 'Choose now' : 'Choose again'}
          variant={isAboutAccess ? 'secondary' : 'primary'}
          isLoading={isPicking}
          onPress={onPick}
        />
      )}
    </Sheet>
  );
};

export default Import;
