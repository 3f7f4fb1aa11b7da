import {StyleSheet} from 'react-native';

import {spacing} from '../constants/theme';
import AppearanceStep from './BrandSetup/AppearanceStep';
import BusinessStep from './BrandSetup/BusinessStep';
import {STEP_COUNT, useBrandForm} from './BrandSetup/useBrandForm';
import ActionBar from './common/ActionBar';
import AppText from './common/AppText';
import Button from './common/Button';
import ConfirmSheet from './common/ConfirmSheet';
import ErrorNotice from './common/ErrorNotice';
import ProgressBar from './common/ProgressBar';
import Screen from './common/Screen';
import ScrollBody from './common/ScrollBody';
import TopBar from './common/TopBar';

const BrandSetup = () => {
  const {
    control,
    stepNumber,
    saveBrand,
    logoImport,
    submitStep,
    goBack,
    discardPrompt,
  } = useBrandForm();
  const isLastStep = stepNumber === STEP_COUNT;
  const submitTitle = isLastStep ? 'Save brand' : 'Continue';
  return (
    <Screen>
      <TopBar title="Your brand" onBack={goBack}>
        <AppText variant="detail" color="textMuted">
          Step {stepNumber} of {STEP_COUNT}
        </AppText>
      </TopBar>
      <ProgressBar
        label="Brand setup"
        progress={stepNumber / STEP_COUNT}
        style={styles.progress}
      />
      <ScrollBody key={stepNumber}>
        {isLastStep ? (
          <AppearanceStep control={control} logoImport={logoImport} />
        ) : (
          <BusinessStep control={control} />
        )}
      </ScrollBody>
      <ActionBar>
        <ErrorNotice error={saveBrand.error} onRetry={submitStep} />
        <Button
          title={logoImport.isImporting ? 'Adding your logo' : submitTitle}
          isLoading={saveBrand.isPending || logoImport.isImporting}
          onPress={submitStep}
        />
      </ActionBar>
      {discardPrompt && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you changed here hasn't been saved."
          confirmTitle="Discard"
          cancelTitle="Keep editing"
          {...discardPrompt}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: {marginHorizontal: spacing.lg},
});

export default BrandSetup;
