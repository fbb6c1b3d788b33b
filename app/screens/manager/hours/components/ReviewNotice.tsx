import { useState } from 'react';

import type { Schemas } from '../../../../api/types';
import { Sheet } from '../../../../components/Sheet';
import { useTranslation } from '../../../../i18n/useTranslation';
import { NoticeButton } from './NoticeButton';
import { UnreviewedList } from './UnreviewedList';

export function ReviewNotice({ items }: { items: Schemas['UnreviewedItem'][] }) {
  const t = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('payroll.review.count', { count: items.length });

  return (
    <>
      <NoticeButton icon="warning-outline" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <UnreviewedList items={items} onNavigate={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
