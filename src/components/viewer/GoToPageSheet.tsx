import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet } from '../ui';

interface Props {
  pages: number;
  onGo(page: number): void;
  onClose(): void;
}

export function GoToPageSheet({ pages, onGo, onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [refused, setRefused] = useState(false);
  const range = t('viewer.pageRange', { pages });
  const go = () => {
    const page = Number(text);
    if (Number.isInteger(page) && page >= 1 && page <= pages) {
      onGo(page);
      onClose();
    } else {
      setRefused(true);
    }
  };
  return (
    <Sheet
      title={t('viewer.goToPage')}
      onClose={onClose}
      footer={<Button label={t('viewer.go')} onPress={go} />}
    >
      <Field
        label={t('viewer.pageNumber')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={go}
        hint={range}
        error={refused ? range : null}
        inputMode="numeric"
        enterKeyHint="go"
        autoFocus
      />
    </Sheet>
  );
}
