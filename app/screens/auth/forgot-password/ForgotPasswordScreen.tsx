import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/TextField';
import { useAccount } from '../../../hooks/useAccount';
import { useSubmit } from '../../../hooks/useSubmit';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { createEmailRule } from '../../../utils/formRules';
import { AuthLayout } from '../components/AuthLayout';
import { emailInputProps } from '../components/emailInputProps';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { requestPasswordReset } = useAccount();
  const [recipient, setRecipient] = useState<string>();
  const form = useForm({
    resolver: zodResolver(z.object({ email: createEmailRule(t) })),
    defaultValues: route.params,
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    await requestPasswordReset(values);
    setRecipient(values.email);
  });

  if (recipient) {
    return (
      <AuthLayout
        title={t('account.forgot.sentTitle')}
        message={t('account.forgot.sentMessage', { email: recipient })}
      >
        <Button label={t('account.forgot.backToSignIn')} onPress={navigation.goBack} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('account.forgot.title')} message={t('account.forgot.message')}>
      <FormTextField
        control={form.control}
        name="email"
        label={t('account.email')}
        enterKeyHint="send"
        onSubmitEditing={submit}
        {...emailInputProps}
      />
      <Banner message={errorMessage} />
      <Button label={t('account.forgot.submit')} isLoading={isSubmitting} onPress={submit} />
      <Button compact variant="plain" label={t('account.forgot.backToSignIn')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
