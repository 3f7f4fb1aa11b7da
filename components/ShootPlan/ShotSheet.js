import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {SHOT_LIMITS} from '../../tools/shoots/limits';
import {getScriptLines, normalizeLine} from '../../tools/shoots/script';
import {useShootChanges} from '../../tools/shoots/ShootChangesContext';
import {useToast} from '../../tools/ToastContext';
import {useUploads} from '../../tools/uploads/UploadsContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Chip from '../common/Chip';
import FormTextField from '../common/FormTextField';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';

const NEW_SHOT = {kind: 'broll', description: '', scriptLineIndex: 0};
const KINDS = {broll: 'B-roll', main: 'On camera'};

const LineStepper = ({lines, index, onChange}) => (
  <Card style={styles.stepper}>
    <IconButton
      icon="chevron-back"
      label="Previous line"
      isDisabled={index === 0}
      onPress={() => onChange(index - 1)}
    />
    <View aria-live="polite" style={styles.stepperText}>
      <AppText variant="label" color="accentText" isCentered>
        Plays over line {index + 1}
      </AppText>
      <AppText
        variant="detail"
        color="textSecondary"
        isCentered
        numberOfLines={1}>
        {lines[index]}
      </AppText>
    </View>
    <IconButton
      icon="chevron-forward"
      label="Next line"
      isDisabled={index >= lines.length - 1}
      onPress={() => onChange(index + 1)}
    />
  </Card>
);

/** Edits the shot at `shotIndex`, or adds one when that is past the end of the list. */
const ShotSheet = ({shoot, shotIndex, onClose}) => {
  const {updateShoot} = useShootChanges();
  const {updateAsset} = useUploads();
  const {showToast} = useToast();
  const existingShot = shoot.shotList[shotIndex];
  const {control, handleSubmit, setValue} = useForm({
    defaultValues: existingShot ?? NEW_SHOT,
  });
  const {kind, description, scriptLineIndex} = useWatch({control});
  const lines = getScriptLines(shoot.script);
  const lineIndex = lines.length > 0 ? (scriptLineIndex ?? 0) : null;

  const saveShot = handleSubmit(() => {
    const shotList = [...shoot.shotList];
    shotList[shotIndex] = {
      kind,
      description: normalizeLine(description),
      scriptLineIndex: lineIndex,
    };
    updateShoot(shoot.id, {shotList});
    onClose();
  });

  // Assets refer to shots by index, so those from `shotIndex` on change with the list.
  const replaceShots = (shotList, mapShotIndex) => {
    updateShoot(shoot.id, {shotList});
    shoot.assets
      .filter(asset => asset.shotIndex !== null && asset.shotIndex >= shotIndex)
      .forEach(asset =>
        updateAsset(shoot.id, asset.id, {
          shotIndex: mapShotIndex(asset.shotIndex),
        }),
      );
  };

  const removeShot = () => {
    replaceShots(
      shoot.shotList.filter(shot => shot !== existingShot),
      index => (index === shotIndex ? null : index - 1),
    );
    showToast('Shot removed', {
      title: 'Undo',
      onPress: () => replaceShots(shoot.shotList, index => index),
    });
    onClose();
  };

  // Closing the sheet keeps typed text, as everywhere else on the plan.
  const hasNewText =
    normalizeLine(description) !== '' &&
    description !== existingShot?.description;

  return (
    <Sheet
      title={existingShot ? 'Edit shot' : 'Add a shot'}
      onClose={hasNewText ? saveShot : onClose}>
      <FormTextField
        control={control}
        name="description"
        label="What to film"
        placeholder="A close-up of your hands at work"
        maxLength={SHOT_LIMITS.description.maxLength}
        multiline
        rules={{
          validate: text =>
            normalizeLine(text) !== '' || 'Say what this shot shows.',
        }}
      />
      <View role="radiogroup" aria-label="Kind of shot" style={styles.kinds}>
        {Object.entries(KINDS).map(([value, title]) => (
          <Chip
            key={value}
            title={title}
            isSelected={kind === value}
            onPress={() => setValue('kind', value)}
          />
        ))}
      </View>
      {kind === 'broll' && lineIndex !== null && (
        <LineStepper
          lines={lines}
          index={lineIndex}
          onChange={index => setValue('scriptLineIndex', index)}
        />
      )}
      <Button title="Save shot" onPress={saveShot} />
      {existingShot && (
        <Button title="Remove shot" variant="danger" onPress={removeShot} />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  kinds: {flexDirection: 'row', gap: spacing.sm},
  stepper: {flexDirection: 'row', alignItems: 'center', padding: spacing.xs},
  stepperText: {flex: 1, paddingVertical: spacing.xs},
});

export default ShotSheet;
