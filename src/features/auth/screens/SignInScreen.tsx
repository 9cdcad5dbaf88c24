import { signInSchema, signUpSchema, type Credentials } from '@guidetally/domain/auth';
import { useContext, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import markImage from '../../../../assets/mark.png';
import { ActionButton } from '../../../shared/components/ActionButton';
import { AppText } from '../../../shared/components/AppText';
import { Callout } from '../../../shared/components/Callout';
import { useSchemaForm, useSubmit } from '../../../shared/components/form/useSchemaForm';
import { Page } from '../../../shared/components/layout/Page';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { Section } from '../../../shared/components/layout/Section';
import { useColors } from '../../../shared/design/theme';
import { spacing } from '../../../shared/design/tokens';
import { AccountContext, useServices } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { EmailField, PasswordField } from '../components/credentialFields';

/** Signs in or signs up. Over an expired session, it only signs in. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const colors = useColors();
  const { session, publicBackend } = useServices();
  const expiredAccount = useContext(AccountContext);
  const wasAccountDeleted = useStore(
    session.state,
    (state) => state.status === 'signedOut' && state.wasAccountDeleted,
  );
  const [isSigningUp, setIsSigningUp] = useState(false);
  const form = useSchemaForm(isSigningUp ? signUpSchema : signInSchema, {
    email: expiredAccount?.email ?? '',
    password: '',
  });
  const { submitForm, isSubmitting, failure, clearFailure } = useSubmit(
    form,
    async (credentials: Credentials) => {
      const tokens = await (isSigningUp
        ? publicBackend.signUp(credentials)
        : publicBackend.signIn(credentials));
      if (expiredAccount) navigation.popToTop();
      await session.startSession({ ...tokens, email: credentials.email });
    },
  );

  function switchMode() {
    setIsSigningUp(!isSigningUp);
    form.reset(form.getValues());
    clearFailure();
  }

  const brand = (
    <View style={styles.brand}>
      <Image source={markImage} aria-hidden style={styles.mark} />
      <View style={styles.brandTexts}>
        <AppText variant="figureLarge" isCompact color={colors.onSolid}>
          Guidetally
        </AppText>
        <AppText isCompact color={colors.onSolid}>
          Your tours, days off and pay, with or without signal.
        </AppText>
      </View>
    </View>
  );

  return (
    <Page title={isSigningUp ? 'Create your account' : 'Welcome'} headerContent={brand}>
      <ScrollColumn>
        {wasAccountDeleted && (
          <Callout tone="info" message="The account and all its data were deleted." />
        )}
        {expiredAccount && (
          <Callout
            tone="info"
            message="Your entries are safe on this device, and sync once you are back in."
          />
        )}
        <Section>
          <EmailField
            control={form.control}
            name="email"
            onSubmit={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            isNew={isSigningUp}
            onSubmit={submitForm}
          />
        </Section>
        {failure !== undefined && <Callout tone="error" message={failure} />}
        <ActionButton
          label={isSigningUp ? 'Sign up' : 'Sign in'}
          onPress={submitForm}
          isBusy={isSubmitting}
        />
        {!isSigningUp && (
          <ActionButton
            label="Forgot password"
            variant="text"
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        )}
        {!expiredAccount && (
          <>
            <AppText isMuted isCentered>
              {isSigningUp ? 'Already have an account?' : 'New to Guidetally?'}
            </AppText>
            <ActionButton
              label={isSigningUp ? 'Sign in' : 'Sign up'}
              variant="outlined"
              onPress={switchMode}
            />
          </>
        )}
      </ScrollColumn>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
  brandTexts: { flex: 1 },
  mark: { width: 80, height: 80 },
});
