import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { OptionSheet } from '../../../../components/OptionSheet';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToday } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useNameColumnWidth } from '../useNameColumnWidth';
import type { ViewSettings } from '../useViewSettings';
import { DayLabel } from './DayLabel';

const ALL_POSITIONS = 'all';

/** The grid's fixed header: the position filter, and a button per day that toggles the day view. */
export function DayHeader({ dates, settings }: { dates: string[]; settings: ViewSettings }) {
  const { formatDate } = useFormatter();
  const today = useToday();
  return (
    <View className="flex-row border-b border-border bg-surface">
      <PositionFilter positionId={settings.positionFilterId} onChange={settings.setPositionFilterId} />
      <View role="tablist" className="flex-1 flex-row">
        {dates.map((date, dayIndex) => {
          const isSelected = dayIndex === settings.dayIndex;
          return (
            <Pressable
              key={date}
              role="tab"
              aria-label={formatDate(date, 'long')}
              aria-selected={isSelected}
              onPress={() => settings.setDayIndex(isSelected ? undefined : dayIndex)}
              className="min-h-11 flex-1 p-0.5 active:opacity-60"
            >
              <DayLabel date={date} isSelected={isSelected} isToday={date === today} />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

interface FilterProps {
  positionId: string | undefined;
  onChange: (positionId: string | undefined) => void;
}

function PositionFilter({ positionId, onChange }: FilterProps) {
  const t = useTranslation();
  const { positions } = useProfile();
  const width = useNameColumnWidth();
  const [isOpen, setIsOpen] = useState(false);
  const positionName = positions.find(({ id }) => id === positionId)?.name;
  const color = positionName ? 'primary' : 'muted';
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('builder.form.position')}: ${positionName ?? t('builder.allPositions')}`}
        onPress={() => setIsOpen(true)}
        className="items-center justify-center px-1 active:opacity-60"
        style={{ width }}
      >
        <Icon name={positionName ? 'funnel' : 'funnel-outline'} size={16} color={color} />
        <Text variant="micro" color={color} numberOfLines={1}>
          {positionName ?? t('builder.all')}
        </Text>
      </Pressable>
      <OptionSheet
        isOpen={isOpen}
        title={t('builder.form.position')}
        options={[
          { value: ALL_POSITIONS, label: t('builder.allPositions') },
          ...positions.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={positionId ?? ALL_POSITIONS}
        onSelect={(value) => onChange(value === ALL_POSITIONS ? undefined : value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
