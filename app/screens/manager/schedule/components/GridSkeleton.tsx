import { View } from 'react-native';

import { Skeleton } from '../../../../components/Skeleton';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useNameColumnWidth } from '../useNameColumnWidth';

const ROW_COUNT = 8;

export function GridSkeleton() {
  const t = useTranslation();
  const nameWidth = useNameColumnWidth();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="flex-1 overflow-hidden">
      <Skeleton className="m-4 h-3 w-2/5 rounded-full" />
      <View className="flex-1 bg-surface pt-11">
        {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
          <View key={rowIndex} className="min-h-control flex-row border-t border-border">
            <View className="justify-center gap-2 px-2" style={{ width: nameWidth }}>
              <Skeleton className="h-2.5 rounded-full" />
              <Skeleton className="h-2 w-1/2 rounded-full" />
            </View>
            {Array.from({ length: 7 }, (_cell, dayIndex) => (
              <View key={dayIndex} className="flex-1 px-[1.5px] py-[3px]">
                {(rowIndex + dayIndex) % 3 > 0 && <Skeleton className="grow rounded-lg opacity-60" />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
