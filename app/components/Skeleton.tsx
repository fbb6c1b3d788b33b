import { View } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { ListCard } from './Card';

/** A gray placeholder; `className` gives it a size and shape. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`bg-border ${className}`} />;
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  const t = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-2/5 rounded-full" />
              <Skeleton className="h-3 w-3/5 rounded-full" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}
