import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Button, EmptyState, Field } from '../ui';

interface Props {
  wrong: boolean;
  onSubmit(password: string): void;
}

export function PasswordPrompt({ wrong, onSubmit }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [password, setPassword] = useState('');
  const submit = () => password && onSubmit(password);
  return (
    <EmptyState icon="file-lock-outline" title={t('viewer.locked')}>
      <View style={styles.form}>
        <Field
          label={t('viewer.password')}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
          error={wrong ? t('viewer.wrongPassword') : null}
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="go"
        />
        <Button
          variant="outline"
          label={t('viewer.open')}
          disabled={!password}
          onPress={submit}
        />
      </View>
    </EmptyState>
  );
}

const useStyles = makeStyles(({ space }) => ({
  form: { width: '100%', maxWidth: 320, gap: space.gap, marginTop: space.sm },
}));
