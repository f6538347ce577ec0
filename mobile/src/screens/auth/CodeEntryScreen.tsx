import { SIGN_IN_CODE, signInCodeSchema } from '@doorsill/domain';
import { View } from 'react-native';

import { ResendButton } from '../../components/auth/ResendButton';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { IconCircle } from '../../components/common/IconCircle';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/forms/TextField';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { useRuntime } from '../../contexts/runtimeContexts';
import { useShowToast } from '../../contexts/ToastProvider';
import { useSignInStep } from '../../hooks/useSignInStep';
import type { ScreenProps } from '../../navigation/routes';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const { auth } = useRuntime();
  const showToast = useShowToast();
  const { fieldProps, buttonProps, failure } = useSignInStep(signInCodeSchema, '', (code) =>
    auth.signIn(email, code)
  );

  async function resendCode(): Promise<void> {
    await auth.requestCode(email);
    fieldProps.onChangeText('');
    showToast({ title: 'A new code is on its way' });
  }

  return (
    <View className="flex-1">
      <ScreenHeader />
      <ScrollArea keyboardOffset={64} className="gap-4 px-5 pb-12">
        <IconCircle icon="mail-unread-outline" size="medium" />
        <View>
          <Text variant="title" role="heading">
            Check your email
          </Text>
          <Text color="muted">
            We sent a six-digit code to <Text weight="semibold">{email}</Text>.{'\n'}It works for{' '}
            {SIGN_IN_CODE.lifetimeMinutes} minutes.
          </Text>
        </View>
        {failure && <Banner tone="danger" {...failure} />}
        <TextField
          label="Code"
          isCode
          autoFocus
          keyboardType="number-pad"
          autoComplete="one-time-code"
          {...fieldProps}
        />
        <Button label={failure ? 'Try again' : 'Sign in'} {...buttonProps} />
        <ResendButton onResend={resendCode} />
      </ScrollArea>
    </View>
  );
}
