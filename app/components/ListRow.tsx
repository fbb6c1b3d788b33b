import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useHasLargeText } from '../hooks/useScreenLayout';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** An IconCircle, Avatar or DateBlock. */
  leading?: ReactNode;
  /** A Badge or a value. It moves under the subtitle at large font scales. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  showsChevron?: boolean;
}

/** A row of a ListCard. `children` render under the subtitle. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  showsChevron = Boolean(onPress) && !trailing,
  children,
}: Props) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {hasLargeText && <View className="flex-row flex-wrap items-center gap-2">{trailing}</View>}
      </View>
      {trailing && !hasLargeText ? (
        <View className="max-w-[45%] flex-row items-center gap-2">{trailing}</View>
      ) : null}
      {showsChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  const rowClassName = 'min-h-14 flex-row items-center gap-3 px-4 py-3';
  if (!onPress) return <View className={rowClassName}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${rowClassName} active:opacity-60`}>
      {content}
    </Pressable>
  );
}

/** A ListRow as the first child of a Card, which has its own padding. */
export function CardHeader(props: Props) {
  return (
    <View className="-mx-4 -my-3">
      <ListRow {...props} />
    </View>
  );
}
