import type { Schemas } from '../../../api/types';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const reportTypeAppearance: Record<Schemas['IssueReportType'], Appearance> = {
  lowStock: { icon: 'cube-outline', tone: 'warning' },
  damage: { icon: 'hammer-outline', tone: 'danger' },
};

export const reportStatusAppearance: Record<Schemas['IssueReportStatus'], Appearance> = {
  open: { icon: 'ellipse-outline', tone: 'warning' },
  inProgress: { icon: 'time-outline', tone: 'primary' },
  resolved: { icon: 'checkmark', tone: 'success' },
};
