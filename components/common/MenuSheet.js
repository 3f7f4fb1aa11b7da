import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Sheet from './Sheet';
import Touchable from './Touchable';

/** `items` is a list of {title, icon, onPress, isDestructive}. Falsy entries are skipped. */
const MenuSheet = ({title, items, onClose}) => (
  <Sheet title={title} onClose={onClose}>
    <View>
      {items.filter(Boolean).map(item => {
        const color = item.isDestructive ? 'danger' : 'text';
        const selectItem = () => {
          onClose();
          item.onPress();
        };
        return (
          <Touchable key={item.title} onPress={selectItem} style={styles.item}>
            <Icon name={item.icon} color={color} />
            <AppText variant="reading" color={color} style={styles.title}>
              {item.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.control,
  },
  title: {flex: 1},
});

export default MenuSheet;
