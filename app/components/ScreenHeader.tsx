import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabScreen } from '../hooks/useScreenLayout';
import { useTranslation } from '../i18n/useTranslation';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The surface behind a header, which extends under the status bar. */
export function HeaderSurface({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-b border-border bg-surface px-4 pb-2.5"
      style={{ paddingTop: insets.top + 8 }}
    >
      {children}
    </View>
  );
}

interface Props extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
}

/** The title row, with a back button outside the tabs. `children` are further rows, such as a PeriodNavigator. */
export function ScreenHeader({ title, trailing, children }: Props) {
  const t = useTranslation();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  return (
    <HeaderSurface>
      <View className="min-h-11 flex-row items-center gap-1">
        {!isTabScreen && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={navigation.goBack}
            className="-ml-2.5"
          />
        )}
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="shrink grow pr-1"
        >
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </HeaderSurface>
  );
}
