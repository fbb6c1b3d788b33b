import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A form control's label, with its error or hint beneath. */
export function Field({ label, error, hint, children }: PropsWithChildren<FieldProps>) {
  const footnote = error ?? hint;
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      {children}
      {footnote ? (
        <Text variant="caption" color={error ? 'danger' : 'muted'} aria-live="polite">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
