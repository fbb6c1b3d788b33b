import type { Schemas } from '../../../api/types';
import type { Translate } from '../../../i18n/translate';

/** True for someone who is simply at work: the entry needs no review, only its clock-out. */
export function isRunningEntry(item: Schemas['UnreviewedItem']) {
  return item.kind === 'openEntry' && item.flags.length === 0;
}

export function listReviewLabels(item: Schemas['UnreviewedItem'], t: Translate) {
  if (item.kind === 'correctionRequest') return [t('payroll.request.label')];
  if (isRunningEntry(item)) return [t('timeReview.entryStatus.open')];
  return item.flags.map((flag) => t(`timeReview.flag.${flag}`));
}
