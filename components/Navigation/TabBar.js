import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const TabBar = ({state, descriptors, navigation, insets}) => (
  <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
    {state.routes.map((route, index) => {
      const {title, icon} = descriptors[route.key].options;
      const isSelected = index === state.index;
      const color = isSelected ? 'text' : 'textMuted';
      const selectTab = () => {
        // useScrollToTop listens for this event.
        navigation.emit({type: 'tabPress', target: route.key});
        navigation.navigate(route.name);
      };
      return (
        <Touchable
          key={route.key}
          role="tab"
          label={title}
          aria-selected={isSelected}
          onPress={selectTab}
          style={styles.tab}>
          <Icon
            name={isSelected ? icon : `${icon}-outline`}
            size={24}
            color={color}
          />
          <AppText
            variant="caption"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', backgroundColor: colors.surface},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
});

export default TabBar;
