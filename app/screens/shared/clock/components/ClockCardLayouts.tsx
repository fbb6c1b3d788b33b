import { View } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { Button, type ButtonProps } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { GradientCard } from '../../../../components/GradientCard';
import { Text } from '../../../../components/Text';
import { useHasLargeText } from '../../../../hooks/useScreenLayout';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ClockSummary } from '../useClockSummary';
import { ElapsedTime } from './ElapsedTime';

interface Props {
  summary: ClockSummary;
  isWaitingToSync: boolean;
  action: Pick<ButtonProps, 'label' | 'icon' | 'isLoading' | 'onPress'>;
}

const appearances = {
  clockedOut: { gradient: 'blue', buttonVariant: 'onBlue' },
  clockedIn: { gradient: 'green', buttonVariant: 'onGreen' },
  clockOutMissed: { gradient: 'red', buttonVariant: 'onRed' },
} as const;

export function FullClockCard({ summary, isWaitingToSync, action }: Props) {
  const t = useTranslation();
  const { gradient, buttonVariant } = appearances[summary.state];
  const hasTimeHeadline = summary.state === 'clockedOut' && summary.shift !== undefined;
  return (
    <GradientCard gradient={gradient}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
        <Text variant="label" color="onAction" className="shrink">
          {summary.label}
        </Text>
        {isWaitingToSync ? (
          <Badge tone="onAction" icon="sync-outline" label={t('clock.status.waitingToSync')} />
        ) : (
          <Badge tone="onAction" label={t(`clock.status.${summary.state}`)} />
        )}
      </View>
      {summary.state === 'clockedIn' ? (
        <ElapsedTime
          startAt={summary.entry.clockInAt}
          variant="display"
          color="onAction"
          style={timerStyle}
        />
      ) : (
        <Text variant={hasTimeHeadline ? 'display' : 'title'} color="onAction" className="mt-1">
          {summary.headline}
        </Text>
      )}
      <Text color="onAction">{summary.detail}</Text>
      {summary.state === 'clockedIn' && summary.progress !== undefined && (
        <View className="mt-1.5 h-1.5 overflow-hidden rounded-full bg-onActionTint">
          <View className="h-full rounded-full bg-onAction" style={{ width: `${summary.progress * 100}%` }} />
        </View>
      )}
      <Button {...action} variant={buttonVariant} className="mt-3" />
    </GradientCard>
  );
}

const timerStyle = { fontSize: 44, lineHeight: 54 };

export function CompactClockCard({ summary, isWaitingToSync, action }: Props) {
  const t = useTranslation();
  const isStacked = useHasLargeText() || summary.state === 'clockOutMissed';
  const hasNoShift = summary.state === 'clockedOut' && !summary.shift;
  const captions = {
    clockedOut: hasNoShift ? t('clock.status.clockedOut') : summary.detail,
    clockedIn: summary.label,
    clockOutMissed: summary.detail,
  };
  return (
    <Card className={isStacked ? '' : 'flex-row items-center'}>
      <View className={`items-start gap-0.5 ${isStacked ? '' : 'flex-1'}`}>
        {summary.state === 'clockedIn' ? (
          <ElapsedTime startAt={summary.entry.clockInAt} variant="heading" color="success" />
        ) : (
          <Text variant="label">{summary.headline}</Text>
        )}
        <Text variant="caption" color="muted">
          {captions[summary.state]}
        </Text>
        {isWaitingToSync && (
          <Badge tone="warning" icon="sync-outline" label={t('clock.status.waitingToSync')} />
        )}
      </View>
      <Button
        {...action}
        compact
        icon={undefined}
        variant="tinted"
        className={isStacked ? '' : 'max-w-[50%]'}
      />
    </Card>
  );
}
