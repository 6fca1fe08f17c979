import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useTextRoom } from '../../hooks/useTextRoom';
import { Button } from '../common/Button';
import { Field } from '../common/Field';

type Props = Pick<ComponentProps<typeof Field>, 'label' | 'hideLabel' | 'multiline' | 'placeholder'> & {
  initial: string;
  limit: number;
  /** Makes the text required, and says so when it is empty. */
  missingText?: string;
  isSaving: boolean;
  /** Hears every change, so that a sheet closed by accident can open again with it. */
  onDraft: (text: string) => void;
  onSave: (text: string) => void;
};

/** One field and its Save button, for a sheet. The text lives here: passed through the sheet, the caret would jump. */
export function TextEditor({ initial, limit, missingText, isSaving, onDraft, onSave, ...field }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const room = useTextRoom(text, limit);
  const error = room.error ?? (text.trim() === '' ? missingText : undefined);
  const handleSave = () => !error && onSave(text.trim());

  function handleChange(next: string) {
    setText(next);
    onDraft(next);
  }

  return (
    <>
      <Field
        inSheet
        {...field}
        value={text}
        onChangeText={handleChange}
        onSubmitEditing={handleSave}
        hint={room.hint}
        error={error}
      />
      <Button label={t('actions.save')} disabled={Boolean(error)} loading={isSaving} onPress={handleSave} />
    </>
  );
}
