import { useNavigation } from '@react-navigation/native';

import type { IconName } from '../../../../components/Icon';
import { OptionSheet } from '../../../../components/OptionSheet';
import { useTranslation } from '../../../../i18n/useTranslation';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export interface MenuState {
  isOpen: boolean;
  onClose: () => void;
}

interface Props extends MenuState {
  week: string;
  actions: MenuAction[];
}

/** Lists `actions`, and then the link to the manager's own shifts in `week`. */
export function BuilderMenu({ isOpen, onClose, week, actions }: Props) {
  const t = useTranslation();
  const navigation = useNavigation();
  const allActions: MenuAction[] = [
    ...actions,
    {
      label: t('builder.menu.ownShifts'),
      icon: 'person-outline',
      onPress: () => navigation.navigate('MySchedule', { week }),
    },
  ];
  return (
    <OptionSheet
      isOpen={isOpen}
      title={t('builder.menu.title')}
      options={allActions.map(({ label, icon }) => ({ value: label, label, icon }))}
      onSelect={(label) => allActions.find((action) => action.label === label)?.onPress()}
      onClose={onClose}
    />
  );
}
