import { useController } from 'react-hook-form';
import { Pressable } from 'react-native';

import { Columns } from '../../../../components/Columns';
import { IconCircle } from '../../../../components/IconCircle';
import { FormContent } from '../../../../components/ScrollContent';
import { Text } from '../../../../components/Text';
import { FormTextField } from '../../../../components/TextField';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ReportDraft } from '../../../../store/reportDraft';
import { REPORT_TYPES } from '../../../../store/reportQueue';
import { reportTypeAppearance } from '../../../shared/reports/reportAppearance';
import type { ReportFormControl } from '../useReportForm';
import { DiscardReportButton } from './DiscardReportButton';
import { PhotoField } from './PhotoField';

interface Props {
  control: ReportFormControl;
  draft: ReportDraft;
  onDiscard: () => Promise<void>;
}

export function ReportFields({ control, draft, onDiscard }: Props) {
  const t = useTranslation();
  const { field: typeField } = useController({ control, name: 'type' });
  const hasInput = draft.title !== '' || draft.description !== '' || draft.photoKeys.length > 0;

  return (
    <FormContent>
      <Columns>
        {REPORT_TYPES.map((type) => (
          <Pressable
            key={type}
            role="radio"
            aria-checked={type === typeField.value}
            onPress={() => typeField.onChange(type)}
            className={`grow flex-row items-center gap-2 rounded-2xl border-2 bg-surface px-2.5 py-3 active:opacity-70 ${type === typeField.value ? 'border-primary' : 'border-surface'}`}
          >
            <IconCircle {...reportTypeAppearance[type]} />
            <Text variant="label" className="flex-1">
              {t(`reports.type.${type}`)}
            </Text>
          </Pressable>
        ))}
      </Columns>
      <FormTextField
        control={control}
        name="title"
        label={t('reports.form.title')}
        placeholder={t(`reports.form.titlePlaceholder.${typeField.value}`)}
      />
      <FormTextField control={control} name="description" label={t('reports.form.description')} multiline />
      <PhotoField photoKeys={draft.photoKeys} />
      {hasInput && <DiscardReportButton label={t('reports.form.discard')} onDiscard={onDiscard} />}
    </FormContent>
  );
}
