import { Pressable, View } from 'react-native';

import type { Option } from './OptionSheet';
import { Text } from './Text';

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** As wide as its labels, to share a row with another control. */
  compact?: boolean;
}

export function SegmentedControl<Value extends string>({ options, value, onChange, compact }: Props<Value>) {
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
            className={`min-h-11 p-[3px] active:opacity-70 ${compact ? '' : 'flex-1'}`}
          >
            <View
              className={`grow justify-center rounded-[10px] border px-2 ${isSelected ? 'border-border bg-surface' : 'border-transparent'}`}
            >
              <Text
                variant={compact ? 'captionStrong' : 'label'}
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
