import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';

import { SheetLayer } from '../components/SheetLayer';
import { useTheme } from '../context/ThemeContext';

/** Navigates from outside a screen, for example when a notification is tapped. */
export const navigationRef = createNavigationContainerRef();

/** Each screen draws its own header. `flex` keeps the card at the window's height, so that its content scrolls. */
export const stackScreenOptions = { headerShown: false, cardStyle: { flex: 1 } };

export function NavigationRoot({ children }: PropsWithChildren) {
  const { colors, scheme } = useTheme();
  const theme = useMemo(() => {
    const { primary, background, surface, text, border, alert } = colors;
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { primary, background, card: surface, text, border, notification: alert },
    };
  }, [colors, scheme]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <SheetLayer>{children}</SheetLayer>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
