import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useTranslation } from '../i18n/useTranslation';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen closes while it has unsaved input. Pass false while submitting, so that a save can go back. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function discardInput() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
}
