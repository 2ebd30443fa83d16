import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { isPin } from '../../domain/credentials';
import { makeStyles } from '../../theme';
import { Button, Notice } from '../ui';
import { PinField } from './PinField';

interface Props {
  caption?: string;
  confirmLabel: string;
  onChosen(pin: string): Promise<void>;
  children?: ReactNode;
}

export function NewPinForm({
  caption,
  confirmLabel,
  onChosen,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const second = useRef<TextInput>(null);
  const [pin, setPin] = useState('');
  const [repeated, setRepeated] = useState('');
  const [tried, setTried] = useState(false);
  const [saving, setSaving] = useState<'busy' | 'failed'>();

  function submit() {
    setTried(true);
    if (isPin(pin) && pin === repeated && saving !== 'busy') {
      setSaving('busy');
      onChosen(pin).then(
        () => setSaving(undefined),
        () => setSaving('failed'),
      );
    }
  }

  return (
    <View style={styles.form}>
      <PinField
        label={t('auth.pin')}
        caption={caption}
        autoFocus
        value={pin}
        onChangeText={setPin}
        onSubmitEditing={() => second.current?.focus()}
        hint={t('auth.pinLength')}
        error={tried && !isPin(pin) ? t('auth.pinLength') : undefined}
      />
      <PinField
        ref={second}
        label={t('auth.repeatPin')}
        value={repeated}
        onChangeText={setRepeated}
        onSubmitEditing={submit}
        error={
          tried && isPin(pin) && pin !== repeated
            ? t('auth.pinsDiffer')
            : undefined
        }
      />
      {children}
      {saving === 'failed' && (
        <Notice tone="danger" message={t('common.saveFailed')} />
      )}
      <Button label={confirmLabel} busy={saving === 'busy'} onPress={submit} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ form: { gap: space.md } }));
