import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useHasLargeText, useIsShortWindow } from '../../../../hooks/useScreenLayout';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ViewSettings } from '../useViewSettings';
import { TemplatePicker } from './TemplatePicker';

interface Props {
  settings: ViewSettings;
  shiftCount: number;
  draftCount: number;
  isCopying: boolean;
  autoFillButton: ReactNode;
  onAddCustom: () => void;
  /** Undefined when there is nothing to undo. */
  onUndo?: () => void;
  /** Undefined when the previous week has no shifts. */
  onCopy?: () => void;
  onPublish: () => void;
}

export function BuilderToolbar(props: Props) {
  const { settings, shiftCount, draftCount, isCopying, onAddCustom, onUndo, onCopy, onPublish } = props;
  const t = useTranslation();
  const hasLargeText = useHasLargeText();
  const isShortWindow = useIsShortWindow();
  const selectedTemplate = settings.template;
  const showsHint = !hasLargeText && !(isShortWindow && selectedTemplate);
  const idleLabel = t(shiftCount > 0 ? 'builder.publish.allPublished' : 'builder.publish.action');

  return (
    <View className="gap-2 border-t border-border bg-surface px-3 pb-2.5 pt-2">
      {showsHint && (
        <Text variant="caption" color="muted" aria-live="polite" className="text-center">
          {selectedTemplate ? t(`builder.hint.${selectedTemplate.name}`) : t('builder.hint.none')}
        </Text>
      )}
      <TemplatePicker
        role="checkbox"
        selectedId={selectedTemplate?.id}
        onPress={({ id }) => settings.setTemplateId(id === selectedTemplate?.id ? undefined : id)}
        onPressCustom={onAddCustom}
      />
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
