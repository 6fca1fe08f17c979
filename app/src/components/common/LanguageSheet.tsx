import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '#contract';
import { useLanguage } from '../../contexts/LanguageContext';
import { LANGUAGE_NAMES } from '../../data/languageNames';
import { Pill, PillRow } from './Pill';
import { Sheet } from './Sheet';

type Props = { visible: boolean; onClose: () => void };

export function LanguageSheet({ visible, onClose }: Props) {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();

  return (
    <Sheet visible={visible} onClose={onClose} title={t('language')}>
      <PillRow>
        {LANGUAGES.map((code) => (
          <Pill
            key={code}
            label={LANGUAGE_NAMES[code]}
            selected={code === language}
            onPress={() => {
              setLanguage(code);
              onClose();
            }}
          />
        ))}
      </PillRow>
    </Sheet>
  );
}
