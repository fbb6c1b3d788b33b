import { Pressable, View } from 'react-native';

import type { Option } from './OptionSheet';
import { Text } from './Text';

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-background">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-70"
          >
            <View
              className={`grow justify-center rounded-[10px] border px-2 ${isSelected ? 'border-border bg-surface' : 'border-transparent'}`}
            >
              <Text
                variant="label"
                color={isSelected ? 'text' : 'muted'}
                className="text-center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
