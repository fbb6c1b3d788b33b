import type { Schemas } from '../api/types';
import type { IconName } from '../components/Icon';
import type { Tone } from './theme';

const shiftAppearances: Record<Schemas['ShiftTemplateName'] | 'custom', { tone: Tone; icon: IconName }> = {
  morning: { tone: 'warning', icon: 'sunny-outline' },
  afternoon: { tone: 'teal', icon: 'partly-sunny-outline' },
  evening: { tone: 'violet', icon: 'wine-outline' },
  night: { tone: 'primary', icon: 'moon-outline' },
  custom: { tone: 'neutral', icon: 'time-outline' },
};

export function getShiftAppearance(templateName: Schemas['ShiftTemplateName'] | undefined) {
  return shiftAppearances[templateName ?? 'custom'];
}
