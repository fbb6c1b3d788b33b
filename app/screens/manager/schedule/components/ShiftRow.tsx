import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Badge } from '../../../../components/Badge';
import { Icon } from '../../../../components/Icon';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useHasLargeText } from '../../../../hooks/useScreenLayout';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getShiftAppearance } from '../../../../theme/shiftAppearance';
import { joinDetails } from '../../../../utils/text';
import { hasConflict, isDraft, type Shift } from '../scheduleWeek';
import { describeConflict, describeWarning } from '../shiftText';

interface Props {
  shift: Shift;
  showsDate?: boolean;
  onPress?: () => void;
}

/** A shift with its conflicts and warnings. */
export function ShiftRow({ shift, showsDate, onPress }: Props) {
  const t = useTranslation();
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const { tone, icon } = getShiftAppearance(shift.templateName);
  const conflictTexts = new Set(shift.conflicts.map((conflict) => describeConflict(conflict, t, formatter)));
  const times = formatter.formatTimeRange(shift.startAt, shift.endAt);
  return (
    <ListRow
      title={shift.userName ?? t('builder.unassignedShift')}
      subtitle={
        showsDate
          ? `${formatter.formatDate(shift.date, 'short')}, ${times}\n${shift.positionName}`
          : joinDetails(times, shift.positionName)
      }
      leading={!hasLargeText && <IconCircle icon={icon} tone={hasConflict(shift) ? 'danger' : tone} />}
      trailing={isDraft(shift) && <Badge label={t('builder.draft')} />}
      showsChevron={onPress !== undefined && !hasLargeText}
      onPress={onPress}
    >
      {[...conflictTexts].map((text) => (
        <IssueLine key={text} tone="danger" text={text} />
      ))}
      <WarningLines warnings={shift.warnings} />
    </ListRow>
  );
}

export function WarningLines({ warnings }: { warnings: Schemas['ShiftWarning'][] }) {
  const t = useTranslation();
  return warnings.map((warning) => (
    <IssueLine key={warning.type} tone="warning" text={describeWarning(warning, t)} />
  ));
}

function IssueLine({ tone, text }: { tone: 'danger' | 'warning'; text: string }) {
  return (
    <View className="flex-row gap-1">
      <View className="pt-0.5">
        <Icon name={tone === 'danger' ? 'warning' : 'alert-circle'} size={14} color={tone} />
      </View>
      <Text variant="caption" color={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
