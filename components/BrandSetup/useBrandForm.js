import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useForm} from 'react-hook-form';
import {BackHandler} from 'react-native';

import {DEFAULT_BRAND} from '../../constants/brandOptions';
import {useBrand, useSaveBrand} from '../../tools/api/brand';
import {useToast} from '../../tools/ToastContext';
import {useSignOut} from '../../tools/useAccountActions';
import {useLogoImport} from '../Import/useLogoImport';

export const STEP_COUNT = 2;

/** Replaces Android's Back while the screen is in front. */
const useHardwareBack = onBack => {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    if (isFocused) {
      onBack();
    }
    return isFocused;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);
};

export const useBrandForm = () => {
  const navigation = useNavigation();
  const signOut = useSignOut();
  const {showToast} = useToast();
  // The first-run screen is replaced by Home as soon as a brand exists.
  const [initialBrand] = useState(useBrand().data);
  const saveBrand = useSaveBrand();
  const {control, handleSubmit, formState, setValue} = useForm({
    defaultValues: initialBrand ?? DEFAULT_BRAND,
  });
  const logoImport = useLogoImport({
    onImported: logo => setValue('logo', logo, {shouldDirty: true}),
  });
  const [stepNumber, setStepNumber] = useState(1);
  const [discardPrompt, setDiscardPrompt] = useState(null);

  const confirmDiscard = onConfirm =>
    setDiscardPrompt({onConfirm, onClose: () => setDiscardPrompt(null)});

  usePreventRemove(
    Boolean(initialBrand) && formState.isDirty && !saveBrand.isSuccess,
    ({data}) => confirmDiscard(() => navigation.dispatch(data.action)),
  );

  useEffect(() => {
    if (initialBrand && saveBrand.isSuccess) {
      showToast('Brand saved.');
      navigation.goBack();
    }
  }, [initialBrand, saveBrand.isSuccess, navigation, showToast]);

  const goBack = () => {
    if (stepNumber > 1) {
      setStepNumber(stepNumber - 1);
    } else if (initialBrand) {
      navigation.goBack();
    } else if (formState.isDirty) {
      confirmDiscard(signOut);
    } else {
      signOut();
    }
  };

  useHardwareBack(goBack);

  const submitStep = handleSubmit(({logo, ...fields}) => {
    if (stepNumber < STEP_COUNT) {
      setStepNumber(stepNumber + 1);
    } else {
      saveBrand.mutate({...fields, logoAssetId: logo?.assetId ?? null});
    }
  });

  return {
    control,
    stepNumber,
    saveBrand,
    logoImport,
    submitStep,
    goBack,
    discardPrompt,
  };
};
