import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../constants/theme';
import UnderlineTabs from '../common/UnderlineTabs';
import BrandTab from './BrandTab';
import BrollTab from './BrollTab';
import CaptionsTab from './CaptionsTab';
import PhotosTab from './PhotosTab';
import TextTab from './TextTab';
import WordsTab from './WordsTab';
import ZoomTab from './ZoomTab';

const PICTURE_TABS = [
  {key: 'zoom', title: 'Zoom', Tab: ZoomTab},
  {key: 'broll', title: 'B-roll', Tab: BrollTab},
  {key: 'text', title: 'Text', Tab: TextTab},
  {key: 'brand', title: 'Brand', Tab: BrandTab},
];
const VIDEO_TABS = [
  {key: 'words', title: 'Words', Tab: WordsTab},
  {key: 'captions', title: 'Captions', Tab: CaptionsTab},
  ...PICTURE_TABS,
];
const RECAP_TABS = [
  {key: 'photos', title: 'Photos', Tab: PhotosTab},
  ...PICTURE_TABS,
];

/** The editor's tabs. While the owner types, it shrinks to the field so that the preview stays in view. */
const ToolPanel = ({isHidden, ...tabProps}) => {
  const {shoot, isTyping} = tabProps;
  const tabs = shoot.isRecap ? RECAP_TABS : VIDEO_TABS;
  const [selectedKey, setSelectedKey] = useState(null);
  const {key, Tab} = tabs.find(tab => tab.key === selectedKey) ?? tabs[0];
  if (isHidden) {
    return null;
  }
  return (
    <View style={[styles.panel, !isTyping && styles.expanded]}>
      {!isTyping && (
        <UnderlineTabs
          tabs={tabs}
          selectedKey={key}
          onSelect={setSelectedKey}
        />
      )}
      <Tab {...tabProps} />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  expanded: {height: '44%', minHeight: 290, maxHeight: 372},
});

export default ToolPanel;
