import { useState } from 'react';

import { useProfile } from '../../../context/ProfileContext';
import { useToday } from '../../../hooks/useNow';
import { useHasLargeText } from '../../../hooks/useScreenLayout';
import { countDays, getWeekStart } from '../../../utils/date';

export type ViewSettings = ReturnType<typeof useViewSettings>;

/** The builder's choices that survive a change of week or venue. */
export function useViewSettings() {
  const { shiftTemplates } = useProfile();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const [templateId, setTemplateId] = useState<string>();
  const [positionFilterId, setPositionFilterId] = useState<string>();
  const [lastUnassignedPositionId, setLastUnassignedPositionId] = useState<string>();
  // 0 is Monday; undefined shows the whole week.
  const [dayIndex, setDayIndex] = useState(
    hasLargeText ? countDays(getWeekStart(today), today) - 1 : undefined,
  );
  const template = shiftTemplates.find(({ id }) => id === templateId);
  return {
    template,
    setTemplateId,
    positionFilterId,
    setPositionFilterId,
    lastUnassignedPositionId,
    setLastUnassignedPositionId,
    dayIndex,
    setDayIndex,
  };
}
