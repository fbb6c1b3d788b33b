import { useState } from 'react';

import { useToast } from '../hooks/useToast';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface Props extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  title: string;
  message: string;
  /** Defaults to the button's label. */
  confirmLabel?: string;
  cancelLabel?: string;
  successMessage?: string;
  onConfirm: () => Promise<unknown>;
}

/** A button for a destructive action. It asks first, and reports the outcome in a toast. */
export function ConfirmButton({
  title,
  message,
  confirmLabel,
  cancelLabel,
  successMessage,
  onConfirm,
  ...buttonProps
}: Props) {
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    setIsRunning(true);
    try {
      await onConfirm();
      if (successMessage) toast.showSuccess(successMessage);
    } catch (error) {
      toast.showError(error);
    }
    setIsRunning(false);
    setIsOpen(false);
  }

  return (
    <>
      <Button variant="danger" {...buttonProps} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        isDestructive
        isLoading={isRunning}
        title={title}
        message={message}
        confirmLabel={confirmLabel ?? buttonProps.label}
        cancelLabel={cancelLabel}
        onConfirm={runAction}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
