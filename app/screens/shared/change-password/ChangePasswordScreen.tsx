import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { FormContent } from '../../../components/ScrollContent';
import { FormTextField } from '../../../components/TextField';
import { useAccount } from '../../../hooks/useAccount';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';

const MIN_PASSWORD_LENGTH = 8;

export function ChangePasswordScreen() {
  const t = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { changePassword } = useAccount();
  const schema = z.object({
    currentPassword: z.string().min(1, t('common.validation.required')),
    newPassword: z.string().min(MIN_PASSWORD_LENGTH, t('account.password.minLength')),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    await changePassword(values);
    toast.showSuccess(t('account.password.changed'));
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('account.password.title')} />}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />}
    >
      <FormContent>
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('account.password.current')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          label={t('account.password.new')}
          hint={t('account.password.minLength')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
        <Banner tone="primary" message={t('account.password.otherDevices')} />
        <Banner message={errorMessage} />
      </FormContent>
    </Screen>
  );
}
