import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useProfile } from '../context/ProfileContext';
import { useSelectedVenue, useVenueFilter } from '../hooks/useSelectedVenue';
import { useTranslation } from '../i18n/useTranslation';
import { updatePreferences } from '../store/preferences';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';

const ALL_VENUES = 'all';

/** Chooses the venue for all screens. Read it with useVenueFilter if `allowsAll` is set, else with useSelectedVenue. */
export function VenuePicker({ allowsAll }: { allowsAll?: boolean }) {
  const t = useTranslation();
  const { venues } = useProfile();
  const selectedVenue = useSelectedVenue();
  const venueFilter = useVenueFilter();
  const [isOpen, setIsOpen] = useState(false);
  if (!selectedVenue) return null;

  const hasChoice = venues.length > 1;
  const showsAll = allowsAll && hasChoice && !venueFilter;
  const label = showsAll ? t('common.allVenues') : selectedVenue.name;
  const venueOptions = venues.map((venue) => ({ value: venue.id, label: venue.name }));

  function selectVenue(value: string) {
    void updatePreferences(
      value === ALL_VENUES ? { showsAllVenues: true } : { showsAllVenues: false, selectedVenueId: value },
    );
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('common.venue')}: ${label}`}
        disabled={!hasChoice}
        onPress={() => setIsOpen(true)}
        className="min-h-11 max-w-36 shrink justify-center active:opacity-70"
      >
        <View className="flex-row items-center gap-1 rounded-full bg-neutralTint px-3 py-2">
          <Text
            variant="captionStrong"
            color="neutral"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="shrink"
          >
            {label}
          </Text>
          {hasChoice && <Icon name="chevron-down" size={14} color="neutral" />}
        </View>
      </Pressable>
      <OptionSheet
        isOpen={isOpen}
        title={t('common.venue')}
        options={
          allowsAll ? [{ value: ALL_VENUES, label: t('common.allVenues') }, ...venueOptions] : venueOptions
        }
        value={showsAll ? ALL_VENUES : selectedVenue.id}
        onSelect={selectVenue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
