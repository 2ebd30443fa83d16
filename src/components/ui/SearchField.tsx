import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface Props extends InputBoxProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: Props) {
  const { t } = useTranslation();
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" size={20} tone="secondary" />}
      trailing={
        input.value ? (
          <IconButton
            icon="close-circle"
            size={18}
            tone="faint"
            label={t('common.clear')}
            onPress={() => input.onChangeText('')}
          />
        ) : null
      }
      {...input}
    />
  );
}
