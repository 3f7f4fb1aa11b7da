import {TabView} from 'react-native-tab-view';

import UnderlineTabs from './UnderlineTabs';

/** Underlined tabs over pages that also change with a swipe. */
const SwipeTabs = ({tabs, selectedKey, onSelect, renderPage}) => (
  <TabView
    navigationState={{
      routes: tabs,
      index: tabs.findIndex(tab => tab.key === selectedKey),
    }}
    onIndexChange={index => onSelect(tabs[index].key)}
    renderScene={({route}) => renderPage(route.key)}
    renderTabBar={() => (
      <UnderlineTabs
        tabs={tabs}
        selectedKey={selectedKey}
        onSelect={onSelect}
      />
    )}
  />
);

export default SwipeTabs;
