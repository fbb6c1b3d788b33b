import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useFocusedInputScroll } from '../../../hooks/useFocusedInputScroll';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  footnote?: string;
  titleVariant?: 'display' | 'title';
}

export function AuthLayout({ title, message, footnote, titleVariant = 'title', children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { scrollRef, contentRef, onLayout } = useFocusedInputScroll();
  return (
    <LinearGradient colors={[colors.signInStart, colors.signInEnd]} style={{ flex: 1 }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          ref={scrollRef}
          onLayout={onLayout}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={{
              flexGrow: 1,
              padding: 24,
              paddingTop: insets.top + 24,
              paddingBottom: insets.bottom + 24,
            }}
          >
            <View className="grow justify-center gap-3.5">
              <View className="mb-4 items-center gap-2">
                <Logo size={92} />
                <Text role="heading" variant={titleVariant} className="mt-3 text-center">
                  {title}
                </Text>
                <Text color="muted" className="text-center">
                  {message}
                </Text>
              </View>
              {children}
            </View>
            {footnote ? (
              <Text variant="caption" color="muted" className="mt-4 text-center">
                {footnote}
              </Text>
            ) : null}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}
