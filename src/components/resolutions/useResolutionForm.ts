import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../domain/limits';
import type { Doc } from '../../domain/records/document';
import {
  faultOf,
  wordsOf,
  type FormFault,
} from '../../domain/resolutions/form';
import type { Clip } from '../../domain/voice/clip';
import { useMe, useRecord } from '../../hooks/useRecords';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { resumeForm } from '../../usecases/resolutions/openForm';
import { issueForm, submitForm } from '../../usecases/resolutions/saveForm';
import { useInkPicture } from '../ink/useInkPicture';
import { useToast } from '../ui';
import { useSaving } from '../ui/useSaving';
import { useDictation } from '../voice/useDictation';
import { useIssuing } from './useIssuing';

interface Options {
  document: Doc;
  draftId?: string;
  /** Starts recording at once. */
  dictate?: boolean;
}

export type FormControl = ReturnType<typeof useResolutionForm>;

/** A document's autosaved form, with its recorder and its Save. Remount it for another document. */
export function useResolutionForm({ document, draftId, dictate }: Options) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { role } = useMe();
  const toast = useToast();
  const issuing = useIssuing(document);
  const { saving, attempt } = useSaving();
  const { pictureOf, studio } = useInkPicture();
  const [refused, setRefused] = useState(false);

  const [open] = useState(() => resumeForm(workspace, document.id, draftId));
  const form = useSignal(open.form);
  // Once issued, the form is on its way off the screen.
  const issued = !!useRecord('resolution', form.id);
  const shown = useRef(true);
  useEffect(() => {
    shown.current = true;
    return () => {
      shown.current = false;
    };
  }, []);

  const slot = useRef<'clip' | 'retake'>('clip');
  const keep = (clip: Clip | null) => open.change({ [slot.current]: clip });
  // With two recordings to choose between, a third would cost one of them.
  const [startsAtOnce] = useState(dictate && !form.retake);
  const dictation = useDictation(
    {
      onStart() {
        slot.current = open.form.current().clip ? 'retake' : 'clip';
      },
      onProgress: keep,
      onClip: keep,
    },
    startsAtOnce,
  );

  /** Ends any recording, then issues the resolution or submits the draft. A failure has been shown. */
  async function save(): Promise<'saved' | FormFault | undefined> {
    let outcome: 'saved' | FormFault | undefined;
    await attempt(async () => {
      if (!(await dictation.stop())) {
        return;
      }
      outcome = faultOf(open.form.current());
      if (outcome) {
        setRefused(true);
      } else if (role === 'manager') {
        const stored = await issuing(wordsOf(open.form.current()), untitled =>
          issueForm(workspace, open, pictureOf, untitled),
        );
        outcome = stored ? 'saved' : undefined;
      } else {
        await submitForm(workspace, open, pictureOf);
        toast(t('resolutions.draft.submitted'));
        outcome = 'saved';
      }
    });
    return shown.current ? outcome : undefined;
  }

  const fault = faultOf(form);
  return {
    form,
    status: useSignal(open.status),
    change: open.change,
    async startOver() {
      setRefused(false);
      await dictation.discard();
      await open.startOver();
    },
    dictation,
    fault:
      fault && (refused || fault.kind === 'tooLong')
        ? {
            ...fault,
            message: t(`resolutions.editor.${fault.kind}`, {
              number: fault.index + 1,
              limit: LIMITS.text,
            }),
          }
        : undefined,
    saving: saving || issued,
    save,
    studio,
  };
}
