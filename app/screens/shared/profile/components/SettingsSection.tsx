import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListCard } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { OptionSheet } from '../../../../components/OptionSheet';
import { SectionHeader } from '../../../../components/SectionHeader';
import { languages, LOCALES } from '../../../../i18n/locales';
import { useLocale, useTranslation } from '../../../../i18n/useTranslation';
import { updatePreferences, usePreferences } from '../../../../store/preferences';

const themes = ['system', 'light', 'dark'] as const;

export function SettingsSection() {
  const t = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const theme = usePreferences((preferences) => preferences.theme);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);

  return (
    <>
      <SectionHeader title={t('account.profile.settings')} />
      <ListCard>
        <ListRow
          leading={<IconCircle icon="language-outline" />}
          title={t('account.profile.language')}
          subtitle={languages[locale].name}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          leading={<IconCircle icon="contrast-outline" />}
          title={t('account.profile.appearance')}
          subtitle={t(`account.profile.theme.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          leading={<IconCircle icon="key-outline" />}
          title={t('account.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
      <OptionSheet
        isOpen={openSheet === 'language'}
        title={t('account.profile.language')}
        options={LOCALES.map((value) => ({ value, label: languages[value].name }))}
        value={locale}
        onSelect={(value) => updatePreferences({ locale: value, isLocaleUnsaved: true })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isOpen={openSheet === 'theme'}
        title={t('account.profile.appearance')}
        options={themes.map((value) => ({ value, label: t(`account.profile.theme.${value}`) }))}
        value={theme}
        onSelect={(value) => updatePreferences({ theme: value })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
