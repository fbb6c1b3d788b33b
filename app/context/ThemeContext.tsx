import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';

import { usePreferences } from '../store/preferences';
import { palettes, type Colors } from '../theme/theme';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: palettes.light });

/** Provides the colors both as values and as the variables behind classes such as bg-surface. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = usePreferences((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(() => ({ scheme, colors: palettes[scheme] }), [scheme]);
  const variables = useMemo(() => vars(theme.colors), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
