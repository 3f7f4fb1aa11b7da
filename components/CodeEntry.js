import {Controller, useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {spacing} from '../constants/theme';
import {useRequestCode, useVerifyCode} from '../tools/api/auth';
import {useToast} from '../tools/ToastContext';
import {useCountdown} from '../tools/useCountdown';
import CodeField, {CODE_LENGTH} from './CodeEntry/CodeField';
import ActionBar from './common/ActionBar';
import AppText from './common/AppText';
import Button from './common/Button';
import ErrorNotice from './common/ErrorNotice';
import HeroHeading from './common/HeroHeading';
import Screen from './common/Screen';
import ScrollBody from './common/ScrollBody';
import TopBar from './common/TopBar';

const RESEND_DELAY_SECONDS = 30;
const CODE_RULES = {
  validate: code => code.length === CODE_LENGTH || 'Enter all six digits.',
};

const CodeEntry = ({route}) => {
  const {email} = route.params;
  const {control, handleSubmit, setError, setValue} = useForm({
    defaultValues: {code: ''},
    reValidateMode: 'onSubmit',
  });
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const [resendDelaySeconds, setResendDelaySeconds] =
    useCountdown(RESEND_DELAY_SECONDS);
  const {showToast} = useToast();

  const showCodeError = error => {
    if (error.status === 400) {
      verifyCode.reset();
      setValue('code', '');
      setError('code', {message: error.message});
    }
  };
  const submitCode = handleSubmit(({code}) =>
    verifyCode.mutate({email, code}, {onError: showCodeError}),
  );
  const changeCode = code => {
    setValue('code', code);
    if (code.length === CODE_LENGTH && !verifyCode.isPending) {
      submitCode();
    }
  };
  const resendCode = () =>
    requestCode.mutate(email, {
      onSuccess: () => {
        setResendDelaySeconds(RESEND_DELAY_SECONDS);
        showToast('A new code is on its way.');
      },
    });

  return (
    <Screen hasGlow>
      <TopBar />
      <ScrollBody contentStyle={styles.content}>
        <HeroHeading
          label="Check your email"
          title="Enter your code"
          message={`We sent six digits to\n${email}`}
        />
        <Controller
          control={control}
          name="code"
          rules={CODE_RULES}
          render={({field, fieldState: {error}}) => (
            <>
              <CodeField
                value={field.value}
                isInvalid={Boolean(error)}
                onChange={changeCode}
              />
              {error && (
                <AppText
                  role="alert"
                  variant="detail"
                  color="danger"
                  isCentered>
                  {error.message}
                </AppText>
              )}
            </>
          )}
        />
        <ErrorNotice error={verifyCode.error} onRetry={submitCode} />
        <ErrorNotice error={requestCode.error} onRetry={resendCode} />
        <Button
          title={
            resendDelaySeconds > 0
              ? `Send a new code in ${resendDelaySeconds} s`
              : 'Send a new code'
          }
          variant="plain"
          isDisabled={resendDelaySeconds > 0}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      </ScrollBody>
      <ActionBar>
        <Button
          title="Sign in"
          isLoading={verifyCode.isPending}
          onPress={submitCode}
        />
      </ActionBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.xl},
});

export default CodeEntry;
