import {useState} from 'react';

import {usePreference} from '../../tools/usePreference';
import {TEXT_SIZES} from './RecorderToolbar';

const DEFAULT_PREFERENCES = {
  lookId: 'natural',
  hasRetouch: false,
  textSize: TEXT_SIZES[1],
};

/** The look and text size carry over to later takes. B-roll starts on the back camera. */
export const useRecorderPreferences = role => {
  const [preferences, setPreferences] = usePreference(
    'recorder',
    DEFAULT_PREFERENCES,
  );
  const [facing, setFacing] = useState(role === 'broll' ? 'back' : 'front');
  const updatePreferences = ({facing: newFacing = facing, ...changes}) => {
    setFacing(newFacing);
    setPreferences({...preferences, ...changes});
  };
  return [{...preferences, facing}, updatePreferences];
};
