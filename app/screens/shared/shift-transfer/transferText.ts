import type { Schemas } from '../../../api/types';
import type { Translate } from '../../../i18n/translate';
import { abbreviateName } from '../../../utils/text';

/** Returns "Cover for Ana R.", or "Open shift" if nobody offered the shift. */
export function describeShiftSource(offeredByName: string | undefined, t: Translate) {
  return offeredByName
    ? t('shiftTransfers.coverFor', { name: abbreviateName(offeredByName) })
    : t('shiftTransfers.unassigned');
}

/** Names the claimant, or the offering employee until there is one, and the kind of transfer. */
export function describeTransfer({ fromUserName, toUserName }: Schemas['ShiftTransfer'], t: Translate) {
  return toUserName
    ? { name: toUserName, label: describeShiftSource(fromUserName, t) }
    : { name: fromUserName ?? '', label: t('shiftTransfers.coverRequest') };
}
