import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useOwnerCheck } from '../../hooks/useOwnerCheck';
import { useSensor } from '../../hooks/useSensor';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useSignal } from '../../hooks/useSignal';
import { makeStyles } from '../../theme';
import type { Proof } from '../../usecases/session/Session';
import { Button, LockedContext, Txt } from '../ui';
import { LastAttemptNotice } from './LastAttemptNotice';
import { PinField } from './PinField';

interface Props {
  confirmLabel: string;
  /** The button stays busy until a returned promise settles. */
  onConfirmed(proof: Proof): unknown;
  caption?: string;
  /** `ask` starts the sensor by itself, `offer` shows its button, and `none` takes only the PIN. */
  face?: 'ask' | 'offer' | 'none';
  disabled?: boolean;
}

/** Asks for the PIN or a face. Wrong PINs count towards the Wipe, wherever it is shown. */
export function PinConfirm({
  confirmLabel,
  onConfirmed,
  caption,
  face = 'offer',
  disabled,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const check = useOwnerCheck(onConfirmed);
  const attemptsLeft = useSessionState('attemptsLeft');
  const faceUnlock = useSessionState('faceUnlock');
  const covered = useContext(LockedContext);
  const inFront = useSignal(useSession().device.foreground) && !covered;
  const found = useSensor();
  const sensor = faceUnlock && face !== 'none' ? found : undefined;

  const ask = useEffectEvent(() => {
    if (sensor && face === 'ask' && !check.problem) {
      check.checkFace(sensor.prompt);
    }
  });
  useEffect(() => {
    if (inFront) {
      ask();
    }
  }, [inFront]);

  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (check.problem) {
      input.current?.focus();
    }
  }, [check.problem]);

  return (
    <View style={styles.form}>
      <PinField
        ref={input}
        label={t('auth.pin')}
        caption={caption}
        autoFocus={!sensor}
        value={check.pin}
        onChangeText={check.type}
        onSubmitEditing={disabled ? undefined : check.checkPin}
        error={check.problem && t(`auth.${check.problem}`)}
      />
      <Txt aria-live="polite" size="small" tone="secondary">
        {t('auth.attemptsLeft', { count: attemptsLeft })}
      </Txt>
      {attemptsLeft === 1 && <LastAttemptNotice />}
      <Button
        label={confirmLabel}
        busy={check.busy}
        disabled={disabled}
        onPress={check.checkPin}
      />
      {sensor && (
        <Button
          variant="outline"
          icon={sensor.icon}
          label={sensor.use}
          disabled={disabled}
          onPress={() => check.checkFace(sensor.prompt)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ form: { gap: space.gap } }));
