import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Skeleton from '../common/Skeleton';

const LINE_WIDTHS = ['92%', '100%', '64%'];

const WritingProgress = ({title}) => (
  <Card hasGradient role="status" aria-live="polite" style={styles.card}>
    <View style={styles.heading}>
      <ActivityIndicator aria-hidden color={colors.accentText} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textMuted">
          You can leave and come back.
        </AppText>
      </View>
    </View>
    {LINE_WIDTHS.map(width => (
      <Skeleton key={width} style={[styles.line, {width}]} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {alignSelf: 'stretch', gap: spacing.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  line: {height: 12, borderRadius: radii.full, backgroundColor: colors.border},
});

export default WritingProgress;
