import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {formatCount} from '../../tools/format';
import FigureTile from '../common/FigureTile';
import HeroHeading from '../common/HeroHeading';

const ACTION_PHRASES = {
  ideas: 'Ideas need',
  script: 'A script needs',
  rewrite: 'A rewrite needs',
  render: 'Export needs',
};

const describeShortfall = (action, {costs, totalCredits}) =>
  `${ACTION_PHRASES[action]} ${formatCount(costs[action], 'credit')} · You\u00A0have\u00A0${totalCredits}`;

const PlansHeading = ({action, credits}) => {
  const {costs, totalCredits} = credits;
  return (
    <>
      <HeroHeading
        label={
          totalCredits < costs[action]
            ? describeShortfall(action, credits)
            : 'Plan and credits'
        }
        title="Keep the videos coming"
      />
      <View style={styles.tiles}>
        <FigureTile icon="flash" value={costs.ideas} label="5 ideas" />
        <FigureTile icon="flash" value={costs.script} label="Script" />
        <FigureTile icon="flash" value={costs.render} label="Export" />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: spacing.sm},
});

export default PlansHeading;
