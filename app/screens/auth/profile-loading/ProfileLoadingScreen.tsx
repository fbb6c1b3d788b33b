import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Logo } from '../../../components/Logo';
import { ErrorState } from '../../../components/QueryView';
import { useTheme } from '../../../context/ThemeContext';
import { useAccount } from '../../../hooks/useAccount';
import { useTranslation } from '../../../i18n/useTranslation';

/** Shown between sign-in and the first profile response. Later starts use the cached profile. */
export function ProfileLoadingScreen({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useTranslation();
  const { colors } = useTheme();
  const { signOut } = useAccount();
  return (
    <View className="flex-1 items-center justify-center gap-6 bg-signInStart py-16">
      {error ? (
        <>
          <ErrorState error={error} onRetry={onRetry} />
          <Button compact variant="plain" label={t('account.signOut.action')} onPress={signOut} />
        </>
      ) : (
        <>
          <Logo size={112} />
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        </>
      )}
    </View>
  );
}
