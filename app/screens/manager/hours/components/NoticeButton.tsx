import { Pressable } from 'react-native';

import { Icon, type IconName } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A warning above the rows that opens its details. */
export function NoticeButton({ icon, label, onPress }: Props) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2.5 rounded-xl bg-warningTint px-3.5 py-2 active:opacity-70"
    >
      <Icon name={icon} color="warning" />
      <Text variant="label" color="warning" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} color="warning" />
    </Pressable>
  );
}
