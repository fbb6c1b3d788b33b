import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { useTranslation } from '../../../../i18n/useTranslation';

interface Props {
  shiftCount: number;
  draftCount: number;
  isCopying: boolean;
  templateBar: ReactNode;
  autoFillButton: ReactNode;
  /** Undefined when there is nothing to undo. */
  onUndo?: () => void;
  /** Undefined when the previous week has no shifts. */
  onCopy?: () => void;
  onPublish: () => void;
}

export function BuilderToolbar(props: Props) {
  const { shiftCount, draftCount, isCopying, onUndo, onCopy, onPublish } = props;
  const t = useTranslation();
  const idleLabel = t(shiftCount > 0 ? 'builder.publish.allPublished' : 'builder.publish.action');

  return (
    <View className="gap-2 border-t border-border bg-surface px-3 pb-2.5 pt-2">
      {props.templateBar}
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="arrow-undo-outline"
          label={t('builder.undo')}
          disabled={!onUndo}
          onPress={() => onUndo?.()}
          className="rounded-[14px] bg-neutralTint"
        />
        {shiftCount === 0 && onCopy ? (
          <Button
            compact
            icon="copy-outline"
            label={t('builder.copy.action')}
            isLoading={isCopying}
            onPress={onCopy}
            className="flex-1"
          />
        ) : (
          <>
            {props.autoFillButton}
            <Button
              compact
              variant={draftCount > 0 ? 'primary' : 'secondary'}
              label={draftCount > 0 ? t('builder.publish.actionWithCount', { total: draftCount }) : idleLabel}
              disabled={draftCount === 0}
              onPress={onPublish}
              className="shrink grow"
            />
          </>
        )}
      </View>
    </View>
  );
}
