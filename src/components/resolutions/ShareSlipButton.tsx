import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import type { Resolution } from '../../domain/records/resolution';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useLanguage } from '../../i18n';
import { lettering } from '../../services/lettering';
import { shareFile } from '../../services/shareFile';
import { slipOf } from '../../usecases/resolutions/slipOf';
import { Button, useToast } from '../ui';

interface Props {
  resolution: Resolution;
  document: Doc;
}

export function ShareSlipButton({ resolution, document }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const language = useLanguage();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function share() {
    setBusy(true);
    try {
      const slip = await slipOf(workspace, resolution, document, {
        language,
        lettering,
      });
      if (slip) {
        const name = `${t('resolutions.title')} ${document.number}.pdf`;
        await shareFile(slip, name, 'application/pdf');
      } else {
        toast(t('resolutions.detail.shareAway'));
      }
    } catch {
      toast(t('resolutions.detail.shareFailed'));
    } finally {
      setBusy(false);
    }
  }

  return (
    <Button
      icon="share-variant-outline"
      label={t('resolutions.detail.share')}
      busy={busy}
      onPress={share}
    />
  );
}
