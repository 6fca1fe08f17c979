import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../contexts/LanguageContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import {
  itemFormSchema,
  toFormValues,
  toItemFields,
  type ItemDraft,
  type ItemFields,
} from '../../utils/itemForm';
import { OnlineButton } from '../common/OnlineButton';
import { Pill, PillRow } from '../common/Pill';
import { Screen } from '../common/Screen';
import { ItemField } from './ItemField';
import { LabelScanner } from './LabelScanner';
import { PhotoStage } from './PhotoStage';
import { PriceFields } from './PriceFields';
import { TagRows } from './TagRows';

type Props = {
  /** Given a way to leave that does not ask about unsaved changes. */
  renderHeader: (leave: () => void) => ReactNode;
  draft: ItemDraft;
  /** Fills the brand field when it arrives, unless the member got there first. */
  suggestedBrand?: string | null;
  onSave: (fields: ItemFields, done: { onSuccess: () => void }) => void;
  isSaving: boolean;
  /** Under the picture. */
  children?: ReactNode;
};

export function ItemForm({ renderHeader, draft, suggestedBrand, onSave, isSaving, children }: Props) {
  const { t } = useTranslation(['closet', 'common']);
  const { language } = useLanguage();
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    defaultValues: toFormValues(draft, language),
    resolver: yupResolver(itemFormSchema(language)),
    mode: 'onTouched',
  });
  const { field: picture } = useController({ control, name: 'imageUrl' });
  const leave = useLeaveGuard(formState.isDirty || draft.id === undefined);
  const save = handleSubmit((values) => onSave(toItemFields(values, language), { onSuccess: leave }));

  useEffect(() => {
    if (suggestedBrand && !getValues('brand')) setValue('brand', suggestedBrand);
  }, [suggestedBrand, getValues, setValue]);

  return (
    <Screen
      scroll
      header={renderHeader(leave)}
      footer={
        <OnlineButton label={t('common:actions.save')} loading={isSaving} onPress={() => void save()} />
      }
    >
      <PhotoStage url={picture.value} label={t('form.picture')} />
      {draft.imageUrl !== draft.originalUrl && (
        <PillRow>
          <Pill
            label={t('form.cutout')}
            selected={picture.value === draft.imageUrl}
            onPress={() => picture.onChange(draft.imageUrl)}
          />
          <Pill
            label={t('form.original')}
            selected={picture.value === draft.originalUrl}
            onPress={() => picture.onChange(draft.originalUrl)}
          />
        </PillRow>
      )}
      {children}
      <TagRows control={control} />
      <ItemField control={control} name="brand" autoCapitalize="words" autoCorrect={false} />
      <PriceFields control={control} />
      <ItemField control={control} name="size" autoCapitalize="characters" autoCorrect={false} />
      <ItemField control={control} name="careLabel" multiline />
      <LabelScanner
        onRead={(text) => setValue('careLabel', text, { shouldDirty: true, shouldValidate: true })}
      />
    </Screen>
  );
}
