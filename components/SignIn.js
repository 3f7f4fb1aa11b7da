import {useForm} from 'react-hook-form';

import {useRequestCode} from '../tools/api/auth';
import ActionBar from './common/ActionBar';
import AppText from './common/AppText';
import Button from './common/Button';
import ErrorNotice from './common/ErrorNotice';
import FormTextField from './common/FormTextField';
import HeroHeading from './common/HeroHeading';
import Screen from './common/Screen';
import ScrollBody from './common/ScrollBody';
import SampleFrames from './SignIn/SampleFrames';

const INVALID_EMAIL_MESSAGE = 'Enter an email like you@yourbusiness.com.';
const EMAIL_RULES = {
  required: 'Enter your email.',
  pattern: {value: /^\s*\S+@\S+\.\S+\s*$/, message: INVALID_EMAIL_MESSAGE},
};

const SignIn = ({navigation}) => {
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {email: ''},
  });
  const requestCode = useRequestCode();

  const showEmailError = error => {
    if (error.fields.email) {
      requestCode.reset();
      setError('email', {message: INVALID_EMAIL_MESSAGE});
    }
  };
  const submitEmail = handleSubmit(values => {
    const email = values.email.trim();
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('CodeEntry', {email}),
      onError: showEmailError,
    });
  });

  return (
    <Screen hasGlow>
      <ScrollBody>
        <SampleFrames />
        <HeroHeading
          label="Takelark"
          title="Say it. We'll cut it."
          message={
            'From an idea to a posted video,\nin your brand, in minutes.'
          }
        />
      </ScrollBody>
      <ActionBar>
        <FormTextField
          control={control}
          name="email"
          rules={EMAIL_RULES}
          label="Email"
          placeholder="you@yourbusiness.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
        />
        <ErrorNotice error={requestCode.error} onRetry={submitEmail} />
        <Button
          title="Email me a code"
          isLoading={requestCode.isPending}
          onPress={submitEmail}
        />
        <AppText variant="detail" color="textMuted" isCentered>
          No password needed.
        </AppText>
      </ActionBar>
    </Screen>
  );
};

export default SignIn;
