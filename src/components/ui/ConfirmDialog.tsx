import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import Dialog from 'react-native-dialog';
import { makeStyles } from '../../theme';
import { Button } from './Button';
import { LockedContext } from './environment';
import { FULL_WINDOW } from './modalProps';
import { Row } from './Row';
import { Txt } from './Txt';

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible = true,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const locked = useContext(LockedContext);
  if (!visible || locked) {
    return null;
  }
  const cancel = () => onCancel();
  return (
    <Dialog.Container
      visible
      {...FULL_WINDOW}
      aria-label={title}
      onBackdropPress={cancel}
      onRequestClose={cancel}
      blurStyle={styles.ground}
      headerStyle={styles.none}
      contentStyle={[
        styles.ground,
        styles.dialog,
        { width: Math.min(width - 32, 420), maxHeight: height - 96 },
      ]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <Txt role="heading" size="title">
          {title}
        </Txt>
        {message ? <Txt tone="secondary">{message}</Txt> : null}
        {children}
        <Row wrap style={styles.buttons}>
          <Button
            grow
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={cancel}
          />
          <Button
            grow
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={() => onConfirm()}
          />
        </Row>
      </ScrollView>
    </Dialog.Container>
  );
}

const useStyles = makeStyles(({ colours, space, radius }) => ({
  ground: { backgroundColor: colours.card },
  none: { margin: 0 },
  dialog: {
    minWidth: 0,
    margin: 0,
    padding: 0,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colours.line,
  },
  body: { padding: space.lg, gap: space.gap },
  buttons: { marginTop: space.sm },
}));
