import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  isOpen: boolean;
  title: string;
  options: Option<Value>[];
  /** The selected option. Omit it for a menu of actions. */
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  isOpen,
  title,
  options,
  value,
  onSelect,
  onClose,
}: Props<Value>) {
  const isMenu = value === undefined;
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role={isMenu ? 'button' : 'radio'}
              aria-checked={isMenu ? undefined : isSelected}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
              className={`min-h-control flex-row items-center gap-3 rounded-xl px-3 py-2 active:opacity-60 ${isSelected ? 'bg-primaryTint' : ''}`}
            >
              {option.icon && <Icon name={option.icon} color={isSelected ? 'primary' : 'muted'} />}
              <Text variant="label" color={isSelected ? 'primary' : 'text'} className="flex-1">
                {option.label}
              </Text>
              {isSelected && <Icon name="checkmark" color="primary" />}
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
