import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AuthCard } from '../../components/auth/AuthCard';
import {
  Button,
  ConfirmDialog,
  Field,
  IconButton,
  Notice,
} from '../../components/ui';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useSignInForm } from './useSignInForm';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInScreen() {
  const { t } = useTranslation();
  const { fixed } = useSession().device.server;
  const cause = useSessionState('cause');
  const unsent = useSessionState('unsent');
  const form = useSignInForm();
  const password = useRef<TextInput>(null);
  const [revealed, setRevealed] = useState(false);

  const { problem, values } = form;
  const aboutServer = problem === 'address' || problem === 'insecure';
  const blank = (value: string) => problem === 'blank' && value === '';

  return (
    <AuthCard
      icon="file-sign"
      title={t('auth.appName')}
      subtitle={t('auth.tagline')}
    >
      {cause && (
        <Notice
          tone="warning"
          message={t(`auth.cause.${cause}`)}
          detail={unsent ? t('auth.kept', { count: unsent }) : undefined}
        />
      )}
      <Field
        {...AS_TYPED}
        {...form.bind('email')}
        label={t('auth.email')}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
        error={blank(values.email.trim()) ? t('auth.enterEmail') : undefined}
      />
      <Field
        {...AS_TYPED}
        {...form.bind('password')}
        ref={password}
        label={t('auth.password')}
        secureTextEntry={!revealed}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        error={blank(values.password) ? t('auth.enterPassword') : undefined}
        trailing={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'auth.conceal' : 'auth.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {!fixed && (
        <Field
          {...AS_TYPED}
          {...form.bind('server')}
          label={t('auth.server')}
          inputMode="url"
          autoComplete="off"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          error={aboutServer ? t(`auth.problem.${problem}`) : undefined}
        />
      )}
      {problem && problem !== 'blank' && !aboutServer && (
        <Notice tone="danger" message={t(`auth.problem.${problem}`)} />
      )}
      <Button
        label={t('auth.signIn')}
        busy={form.step === 'sending'}
        onPress={form.submit}
      />
      <ConfirmDialog
        danger
        visible={form.step === 'asking'}
        title={t('auth.otherUserTitle')}
        message={t('auth.unsent', { count: unsent })}
        confirmLabel={t('auth.eraseAndGoOn')}
        onConfirm={form.send}
        onCancel={form.cancel}
      />
    </AuthCard>
  );
}
