import type { PropsWithChildren } from 'react';

import { useTranslation } from '../i18n/useTranslation';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The caller closes the sheet when the action has succeeded. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet(props: Props) {
  const { isOpen, title, message, confirmLabel, cancelLabel, isDestructive, isLoading, onConfirm, onClose } =
    props;
  const t = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      {message ? <Text color="muted">{message}</Text> : null}
      {props.children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
