import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/Card';
import { NoVenueState } from '../../../../components/EmptyState';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useTheme } from '../../../../context/ThemeContext';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ClockFlow } from '../useClockFlow';
import { GeofenceRejectionStep } from './GeofenceRejectionStep';
import { LocationExplanationStep, LocationFailureStep } from './LocationSteps';

/** One sheet for every step, so that it changes its content instead of closing and opening again. */
export function ClockSheet({ flow }: { flow: ClockFlow }) {
  const t = useTranslation();
  const navigation = useNavigation();

  function openMyHours() {
    flow.closeSheet();
    navigation.navigate('MyHours');
  }

  return (
    <Sheet isOpen={flow.isSheetOpen} accessibilityLabel={t('clock.title')} onClose={flow.closeSheet}>
      <StepContent flow={flow} />
      {flow.step.type === 'timeout' && (
        <Button variant="tinted" label={t('payroll.myHours')} onPress={openMyHours} />
      )}
      {flow.step.type !== 'locating' && (
        <Button variant="secondary" label={t('common.close')} onPress={flow.closeSheet} />
      )}
    </Sheet>
  );
}

function StepContent({ flow: { step, runAction } }: { flow: ClockFlow }) {
  switch (step.type) {
    case 'locating':
      return <LocatingStep />;
    case 'venueChoice':
      return (
        <VenueChoiceStep venues={step.venues} onSelect={(venue) => runAction({ type: 'clockIn', venue })} />
      );
    case 'explanation':
      return <LocationExplanationStep onContinue={() => runAction(step.action, { isExplained: true })} />;
    case 'tooFar':
    case 'accuracyTooLow':
      return <GeofenceRejectionStep rejection={step} onRetry={() => runAction(step.action)} />;
    default:
      return <LocationFailureStep failure={step.type} onRetry={() => runAction(step.action)} />;
  }
}

function LocatingStep() {
  const t = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible aria-live="polite" className="items-center gap-4 py-16">
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text variant="heading">{t('clock.locating')}</Text>
    </View>
  );
}

interface VenueChoiceProps {
  venues: Schemas['Venue'][];
  onSelect: (venue: Schemas['Venue']) => void;
}

function VenueChoiceStep({ venues, onSelect }: VenueChoiceProps) {
  const t = useTranslation();
  if (venues.length === 0) return <NoVenueState />;
  return (
    <>
      <Text role="heading" variant="title">
        {t('clock.chooseVenue')}
      </Text>
      <View className="-mx-4">
        <ListCard>
          {venues.map((venue) => (
            <ListRow
              key={venue.id}
              title={venue.name}
              leading={<IconCircle icon="storefront-outline" />}
              onPress={() => onSelect(venue)}
            />
          ))}
        </ListCard>
      </View>
    </>
  );
}
