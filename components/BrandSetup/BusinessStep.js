import {useController, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {TONES} from '../../constants/brandOptions';
import constraints from '../../tools/api/generated/constraints.json';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import FormTextField from '../common/FormTextField';
import FieldGroup from './FieldGroup';

/** Text over the limit is reported and not truncated, so a paste loses nothing. */
const LimitedField = ({control, name, requiredMessage, ...fieldProps}) => {
  const {maxLength} = constraints.BrandRequest[name];
  const value = useWatch({control, name});
  const rules = {
    maxLength: {
      value: maxLength,
      message: `Keep it to ${maxLength} characters.`,
    },
    validate: text => (text.trim() ? undefined : requiredMessage),
  };
  return (
    <FormTextField
      control={control}
      name={name}
      rules={rules}
      hint={`${value.length} / ${maxLength}`}
      {...fieldProps}
    />
  );
};

const BusinessStep = ({control}) => {
  const {field: tone} = useController({control, name: 'tone'});
  return (
    <>
      <View>
        <AppText role="heading" variant="title">
          Tell us about your business
        </AppText>
        <AppText color="textSecondary">
          Ideas and scripts are written from this.
        </AppText>
      </View>
      <LimitedField
        control={control}
        name="name"
        label="Business name"
        placeholder="As your customers know it"
        autoCapitalize="words"
        requiredMessage="Enter your business name."
      />
      <LimitedField
        control={control}
        name="description"
        label="What you do"
        placeholder="Neighbourhood bakery. We bake slow sourdough and morning buns."
        multiline
        requiredMessage="Say in a sentence what you do."
      />
      <LimitedField
        control={control}
        name="audience"
        label="Who it's for"
        placeholder="Locals who love good bread"
      />
      <FieldGroup label="Tone of voice">
        <View role="radiogroup" aria-label="Tone of voice" style={styles.tones}>
          {TONES.map(title => (
            <Chip
              key={title}
              title={title}
              isSelected={tone.value === title}
              onPress={() => tone.onChange(title)}
            />
          ))}
        </View>
      </FieldGroup>
    </>
  );
};

const styles = StyleSheet.create({
  tones: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});

export default BusinessStep;
