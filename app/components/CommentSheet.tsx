import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { isRefusal } from '../api/errors';
import { useSubmit } from '../hooks/useSubmit';
import { useToast } from '../hooks/useToast';
import { useTranslation } from '../i18n/useTranslation';
import { createOptionalTextRule } from '../utils/formRules';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { FormTextField } from './TextField';

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  fieldLabel: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when it resolves. */
  onSubmit: (comment: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an action that takes an optional comment. The comment survives a failure and closing the sheet. */
export function CommentSheet(props: Props) {
  const { isOpen, title, message, fieldLabel, confirmLabel, isDestructive, onSubmit, onClose } = props;
  const t = useTranslation();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(z.object({ comment: createOptionalTextRule(t) })),
    defaultValues: { comment: '' },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async ({ comment }) => {
    try {
      await onSubmit(comment);
      form.reset();
    } catch (error) {
      // After a conflict the refetch can unmount this sheet's owner, so a toast gives the reason.
      if (!isRefusal(error) || error.status !== 409) throw error;
      toast.showError(error);
    }
    onClose();
  });

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <FormTextField control={form.control} name="comment" label={fieldLabel} multiline />
      <Banner message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
