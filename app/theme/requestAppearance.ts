import type { Schemas } from '../api/types';
import type { IconName } from '../components/Icon';
import type { Tone } from './theme';

export const dayOffAppearances: Record<Schemas['DayOffType'], { tone: Tone; icon: IconName }> = {
  vacation: { tone: 'teal', icon: 'airplane-outline' },
  personal: { tone: 'violet', icon: 'cafe-outline' },
  sick: { tone: 'danger', icon: 'medkit-outline' },
};

export const requestStatusTones: Record<Schemas['DayOffStatus'] | Schemas['ShiftTransferStatus'], Tone> = {
  offered: 'primary',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};
