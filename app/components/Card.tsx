import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A padded surface whose children are spaced vertically. */
export function Card({ children, className = '' }: PropsWithChildren<{ className?: string }>) {
  return <View className={`gap-3 rounded-2xl bg-surface p-4 ${className}`}>{children}</View>;
}

/** A surface for rows, with a divider between each two. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <View className="overflow-hidden rounded-2xl bg-surface">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}
