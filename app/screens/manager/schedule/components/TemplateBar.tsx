import { Text } from '../../../../components/Text';
import { useHasLargeText, useIsShortWindow } from '../../../../hooks/useScreenLayout';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ViewSettings } from '../useViewSettings';
import { TemplatePicker } from './TemplatePicker';

/** Selects the template that a tap on a cell or a name adds. */
export function TemplateBar({ settings, onAddCustom }: { settings: ViewSettings; onAddCustom: () => void }) {
  const t = useTranslation();
  const hasLargeText = useHasLargeText();
  const isShortWindow = useIsShortWindow();
  const { template, setTemplateId } = settings;
  const showsHint = !hasLargeText && !(isShortWindow && template);
  return (
    <>
      {showsHint && (
        <Text variant="caption" color="muted" aria-live="polite" className="text-center">
          {template ? t(`builder.hint.${template.name}`) : t('builder.hint.none')}
        </Text>
      )}
      <TemplatePicker
        role="checkbox"
        selectedId={template?.id}
        onPress={({ id }) => setTemplateId(id === template?.id ? undefined : id)}
        onPressCustom={onAddCustom}
      />
    </>
  );
}
