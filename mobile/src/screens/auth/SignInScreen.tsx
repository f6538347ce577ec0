import { emailSchema } from '@doorsill/domain';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Logo } from '../../components/auth/Logo';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { EMAIL_INPUT_PROPS, TextField } from '../../components/forms/TextField';
import { BrandHeader } from '../../components/layout/BrandHeader';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { useRuntime } from '../../contexts/runtimeContexts';
import { useIsShortScreen } from '../../hooks/useScreenSize';
import { useSignInStep } from '../../hooks/useSignInStep';
import type { ScreenProps } from '../../navigation/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { auth } = useRuntime();
  const expiredUser = useStore(auth.authStore, (state) => state.expiredUser);
  const isShortScreen = useIsShortScreen();
  const paddingBottom = useSafeAreaInsets().bottom + 20;

  async function requestCode(email: string): Promise<void> {
    await auth.requestCode(email);
    navigation.navigate('CodeEntry', { email });
  }

  const { fieldProps, buttonProps, failure } = useSignInStep(
    emailSchema,
    expiredUser?.email ?? '',
    requestCode
  );

  return (
    <ScrollArea keyboardOffset={64}>
      <BrandHeader
        rooflineHeight={isShortScreen ? 44 : 90}
        className={clsx('items-center', isShortScreen ? 'pb-12 pt-4' : 'pb-32 pt-12')}>
        <Logo />
        <Text variant="title" color="on-header" className="mt-2">
          Doorsill
        </Text>
        <Text color="on-header" className="text-center">
          {'Leases and inspections,\nfrom move-in to move-out'}
        </Text>
      </BrandHeader>
      <View className="gap-4 px-5 pt-6" style={{ paddingBottom }}>
        <View>
          <Text variant="heading" role="heading">
            Sign in or sign up
          </Text>
          <Text color="muted">We'll email you a six-digit code.</Text>
        </View>
        {failure && <Banner tone="danger" {...failure} />}
        <TextField
          label="Email"
          placeholder="you@example.com"
          returnKeyType="send"
          {...EMAIL_INPUT_PROPS}
          {...fieldProps}
        />
        <Button label={failure ? 'Try again' : 'Send code'} {...buttonProps} />
        {expiredUser ? (
          <Banner
            tone="primary"
            icon="lock-closed-outline"
            title="Please sign in again"
            detail="Unless the account was deleted, your work on this phone syncs when you do."
          />
        ) : (
          <Banner
            tone="success"
            icon="gift-outline"
            title="Your first lease is free"
            detail="Then pay per lease. No subscription."
          />
        )}
      </View>
    </ScrollArea>
  );
}
