import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useFormatter } from '../hooks/useFormatter';
import { useToday } from '../hooks/useNow';
import { addDays, getMonthEnd, getMonthStart, getWeekStart, listDates } from '../utils/date';
import { PeriodNavigator } from './PeriodNavigator';
import { Text } from './Text';

interface Props {
  /** The selected date, or the first date of the selected range. */
  from: string | undefined;
  to?: string;
  minDate?: string;
  maxDate?: string;
  /** Dates that get a dot, such as the days with a shift. */
  markedDates?: readonly string[];
  onSelect: (date: string) => void;
}

/**
 * A month of Monday weeks. It works on the organization's dates, never on the phone's clock or timezone.
 * react-native-calendars would add 0.6 MB and take the bundle past its 7 MB limit.
 */
export function Calendar({ from, to = from, minDate, maxDate, markedDates, onSelect }: Props) {
  const today = useToday();
  const { formatDate } = useFormatter();
  const [month, setMonth] = useState(getMonthStart(from || today));
  const mondays = listDates(getWeekStart(month), getMonthEnd(month)).filter((_, index) => index % 7 === 0);
  const listWeek = (monday: string) => listDates(monday, addDays(monday, 6));

  function renderDay(date: string) {
    if (getMonthStart(date) !== month) return <View key={date} className="flex-1" />;
    const isDisabled = Boolean((minDate && date < minDate) || (maxDate && date > maxDate));
    const isSelected = Boolean(from && to && date >= from && date <= to);
    const isEndpoint = date === from || date === to;
    const restingColor = date === today || isSelected ? 'primary' : 'text';
    return (
      <Pressable
        key={date}
        role="checkbox"
        aria-label={formatDate(date, 'withYear')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        className={`h-11 flex-1 active:opacity-60 ${isSelected ? 'bg-primaryTint' : ''} ${date === from ? 'rounded-l-xl' : ''} ${date === to ? 'rounded-r-xl' : ''} ${isDisabled ? 'opacity-30' : ''}`}
      >
        <View
          // Android drops the radius of a flattened view that gains a background.
          collapsable={false}
          className={`flex-1 items-center justify-center rounded-xl ${isEndpoint ? 'bg-action' : ''}`}
        >
          <Text
            variant={isSelected || date === today ? 'label' : 'body'}
            color={isEndpoint ? 'onAction' : restingColor}
            maxFontSizeMultiplier={1.4}
          >
            {Number(date.slice(8))}
          </Text>
          {markedDates?.includes(date) && (
            <View
              className={`absolute bottom-1.5 h-1 w-1 rounded-full ${isEndpoint ? 'bg-onAction' : 'bg-primary'}`}
            />
          )}
        </View>
      </Pressable>
    );
  }

  return (
    <View className="gap-0.5">
      <PeriodNavigator
        label={formatDate(month, 'monthYear')}
        onPrevious={() => setMonth(getMonthStart(month, -1))}
        onNext={
          maxDate && getMonthEnd(month) >= maxDate ? undefined : () => setMonth(getMonthStart(month, 1))
        }
      />
      <View aria-hidden className="flex-row pb-1 pt-3">
        {listWeek(getWeekStart(month)).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="muted"
            className="flex-1 text-center"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
        ))}
      </View>
      {mondays.map((monday) => (
        <View key={monday} className="flex-row">
          {listWeek(monday).map(renderDay)}
        </View>
      ))}
    </View>
  );
}
