import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../../api/types';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { useVenueFilter } from '../../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../../i18n/useTranslation';
import { updatePreferences } from '../../../../store/preferences';
import type { Tone } from '../../../../theme/theme';
import { joinDetails } from '../../../../utils/text';

interface Props {
  title: string;
  tone: Tone;
  week: Schemas['UnpublishedWeek'];
}

export function UnpublishedWeekRow({ title, tone, week: { venueId, venueName, week, draftCount } }: Props) {
  const t = useTranslation();
  const navigation = useNavigation();
  const showsVenue = useVenueFilter() === undefined;

  function openSchedule() {
    void updatePreferences({ selectedVenueId: venueId });
    navigation.navigate('Tabs', { screen: 'Schedule', params: { week } });
  }

  return (
    <ListRow
      leading={<IconCircle icon="calendar-outline" tone={tone} />}
      title={title}
      subtitle={joinDetails(
        draftCount > 0 ? t('timeReview.home.drafts', { count: draftCount }) : t('timeReview.home.noShifts'),
        showsVenue && venueName,
      )}
      onPress={openSchedule}
    />
  );
}
