import { Pressable, View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Icon, type IconName } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useTheme } from '../../../../context/ThemeContext';
import { useIsShortWindow } from '../../../../hooks/useScreenLayout';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getShiftAppearance } from '../../../../theme/shiftAppearance';
import type { Tone } from '../../../../theme/theme';

interface Props {
  /** `checkbox` if pressing the selected template deselects it. */
  role: 'radio' | 'checkbox';
  selectedId: string | undefined;
  onPress: (template: Schemas['ShiftTemplate']) => void;
  /** Adds a button for custom times. */
  onPressCustom?: () => void;
}

export function TemplatePicker({ role, selectedId, onPress, onPressCustom }: Props) {
  const t = useTranslation();
  const { shiftTemplates } = useProfile();
  return (
    <View className="flex-row gap-1.5">
      {shiftTemplates.map((template) => (
        <TemplateButton
          key={template.id}
          {...getShiftAppearance(template.name)}
          role={role}
          label={t(`common.template.${template.name}`)}
          isSelected={template.id === selectedId}
          onPress={() => onPress(template)}
        />
      ))}
      {onPressCustom && (
        <TemplateButton
          role="button"
          tone="neutral"
          icon="add"
          label={t('common.template.custom')}
          onPress={onPressCustom}
        />
      )}
    </View>
  );
}

interface TemplateButtonProps {
  role: Props['role'] | 'button';
  label: string;
  icon: IconName;
  tone: Tone;
  isSelected?: boolean;
  onPress: () => void;
}

function TemplateButton({ role, label, icon, tone, isSelected, onPress }: TemplateButtonProps) {
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  const tintColor = colors[`${tone}Tint`];
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-w-14 shrink grow items-center justify-center gap-0.5 rounded-xl border-2 px-0.5 active:opacity-70 ${isShortWindow ? 'min-h-11' : 'min-h-control'}`}
      style={{ backgroundColor: tintColor, borderColor: isSelected ? colors[tone] : tintColor }}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="micro" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Pressable>
  );
}
