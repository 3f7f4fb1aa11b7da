import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import Card from '../common/Card';
import AccountLabel from '../Connections/AccountLabel';
import FieldNote from './FieldNote';

/** Holds the choices that one platform requires. */
const OptionsCard = ({platform, accountName, problem, children}) => (
  <Card style={[styles.card, problem && styles.invalid]}>
    <View style={styles.heading}>
      <AccountLabel platform={platform} detail={`Posting as ${accountName}`} />
    </View>
    <FieldNote color="danger" text={problem} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  invalid: {borderColor: colors.danger},
  heading: {flexDirection: 'row'},
});

export default OptionsCard;
