import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '../../../api/errors';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/TextField';
import { useAccount } from '../../../hooks/useAccount';
import { useSubmit } from '../../../hooks/useSubmit';
import { useTranslation } from '../../../i18n/useTranslation';
import type { FocusableInput } from '../../../services/types';
import { useSession } from '../../../store/session';
import { createEmailRule } from '../../../utils/formRules';
import { UnsentTimesNotice } from '../../shared/clock/UnsentTimesNotice';
import { AuthLayout } from '../components/AuthLayout';
import { emailInputProps } from '../components/emailInputProps';

export function SignInScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const { signIn } = useAccount();
  const [passwordInput, setPasswordInput] = useState<FocusableInput | null>();
  const endedSession = useSession((session) => session.endedSession);
  const signOutReason = endedSession?.reason;
  const schema = z.object({
    email: createEmailRule(t),
    password: z.string().min(1, t('common.validation.required')),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '', password: '' } });
  const { submit, isSubmitting, error, errorMessage } = useSubmit(form, signIn);
  const signOutMessage =
    signOutReason && signOutReason !== 'userRequest' ? t(`account.signIn.${signOutReason}`) : undefined;

  return (
    <AuthLayout
      title={t('account.appName')}
      titleVariant="display"
      message={t('account.signIn.tagline')}
      footnote={t('account.signIn.footnote')}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('account.email')}
        {...emailInputProps}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput?.focus()}
      />
      <FormTextField
        control={form.control}
        name="password"
        ref={setPasswordInput}
        label={t('account.signIn.password')}
        icon="lock-closed-outline"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Banner message={errorMessage ?? signOutMessage} />
      {hasErrorCode(error, 'inactive') && <UnsentTimesNotice email={form.getValues('email')} />}
      {!error && endedSession?.reason === 'inactive' && <UnsentTimesNotice userId={endedSession.userId} />}
      <Button label={t('account.signIn.submit')} isLoading={isSubmitting} onPress={submit} />
      <Button
        compact
        variant="plain"
        label={t('account.signIn.forgot')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </AuthLayout>
  );
}
