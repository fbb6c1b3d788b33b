import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../hooks/useScreenLayout';

/** Lays out tiles, fields or buttons in equal columns, and stacks them at large font scales. */
export function Columns({ children }: PropsWithChildren) {
  const isStacked = useHasLargeText();
  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} className={isStacked ? '' : 'flex-1'}>
          {child}
        </View>
      ))}
    </View>
  );
}
