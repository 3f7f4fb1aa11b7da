import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_SIZE = 22;

/** One option of a group. `value`, such as a price, sits opposite the title. */
const RadioCard = ({title, value, detail, isSelected, ...touchableProps}) => (
  <Touchable role="radio" aria-checked={isSelected} {...touchableProps}>
    <Card
      hasGradient={isSelected}
      style={[styles.card, isSelected && styles.selected]}>
      <View style={styles.row}>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={ICON_SIZE}
          color={isSelected ? 'accent' : 'textMuted'}
        />
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="heading" isTabular>
          {value}
        </AppText>
      </View>
      {Boolean(detail) && (
        <AppText variant="detail" color="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: 14},
  selected: {borderColor: colors.accent},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  detail: {marginLeft: ICON_SIZE + spacing.md},
});

export default RadioCard;
