import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  Button,
  Text,
  TextField,
  TextLink,
} from 'src/components/common';
import { EmailField } from 'src/components/screens/auth/components/EmailField';
import type { ScreenProps } from 'src/routes/types';
import { createThemedStyles, spacing } from 'src/theme';

import { BrandHeader } from './components/BrandHeader';
import { SIGN_IN_LABELS } from './schema';
import { useSignInForm } from './useSignInForm';

/** From the e-mail field to below the button, which the keyboard must clear. */
const KEYBOARD_CLEARANCE = 220;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { form, submit, isSubmitting, errorMessage } = useSignInForm();

  function openScreen(name: 'ResetPassword' | 'RedeemInvite') {
    navigation.navigate(name, { email: form.getValues('email') });
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
    >
      <BrandHeader />
      <View style={styles.form}>
        <Text role="heading" variant="title">
          Sign in
        </Text>
        {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          label={SIGN_IN_LABELS.password}
          variant="password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <TextLink
          label="Forgot password?"
          onPress={() => openScreen('ResetPassword')}
          style={styles.resetLink}
        />
        <Button label="Sign in" isLoading={isSubmitting} onPress={submit} />
        <View style={styles.invite}>
          <Text color="secondary">New to the team?</Text>
          <TextLink
            label="Use your invite code"
            onPress={() => openScreen('RedeemInvite')}
          />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
  form: { flexGrow: 1, gap: spacing.lg, padding: spacing.xxl },
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.md },
  invite: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
}));
