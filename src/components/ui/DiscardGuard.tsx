import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  dirty: boolean;
  /** Set it to true just before leaving on purpose, such as after a save. */
  leaving: RefObject<boolean>;
}

/** Asks before a screen with unsaved changes is left, by any button or gesture. */
export function DiscardGuard({ dirty, leaving }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty, ({ data }) =>
    leaving.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );
  return (
    held && (
      <ConfirmDialog
        danger
        title={t('common.discardTitle')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onCancel={() => setHeld(null)}
        onConfirm={() => {
          setHeld(null);
          navigation.dispatch(held);
        }}
      />
    )
  );
}
