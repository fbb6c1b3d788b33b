import { useState } from 'react';
import { Pressable } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Icon } from '../../../../components/Icon';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { UnreviewedList } from './UnreviewedList';

export function ReviewNotice({ items }: { items: Schemas['UnreviewedItem'][] }) {
  const t = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('payroll.review.count', { count: items.length });

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-2.5 rounded-xl bg-warningTint px-3.5 py-2 active:opacity-70"
      >
        <Icon name="warning-outline" color="warning" />
        <Text variant="label" color="warning" className="flex-1">
          {title}
        </Text>
        <Icon name="chevron-forward" size={18} color="warning" />
      </Pressable>
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <UnreviewedList items={items} onNavigate={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
