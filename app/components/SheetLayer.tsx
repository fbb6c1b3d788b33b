import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useOpenSheets } from '../store/openSheets';

interface Props extends PropsWithChildren {
  /** The sheet that `children` belong to. Omitted for the screens, which lie below every sheet. */
  sheetId?: string;
}

/** Hides `children` from VoiceOver and TalkBack while another sheet is on top. */
export function SheetLayer({ sheetId, children }: Props) {
  const isCovered = useOpenSheets(({ sheetIds }) => sheetIds.length > 0 && sheetIds.at(-1) !== sheetId);
  return (
    <View
      className="flex-1"
      // Otherwise Android flattens the view, and re-parents its children each time that it is covered.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </View>
  );
}
