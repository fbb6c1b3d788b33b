import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useTranslation } from '../../../../i18n/useTranslation';
import { ReportPhoto } from '../../reports/ReportPhoto';
import { PhotoViewer } from './PhotoViewer';

export function PhotoGrid({ paths }: { paths: string[] }) {
  const t = useTranslation();
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  return (
    <View className="flex-row flex-wrap gap-2">
      {paths.map((path, index) => (
        <Pressable
          key={path}
          role="button"
          aria-label={t('reports.photoPosition', { position: index + 1, total: paths.length })}
          onPress={() => setOpenedIndex(index)}
          className={`grow basis-[45%] overflow-hidden rounded-xl bg-neutralTint active:opacity-70 ${paths.length === 1 ? 'h-56' : 'h-36'}`}
        >
          <ReportPhoto path={path} />
        </Pressable>
      ))}
      {openedIndex !== null && (
        <PhotoViewer paths={paths} initialIndex={openedIndex} onClose={() => setOpenedIndex(null)} />
      )}
    </View>
  );
}
