import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, PillRow } from '../ui';
import { TemplatePicker } from './TemplatePicker';
import type { Templating } from './useTemplating';

const CHIPS = 5;

/** The likeliest templates as chips, after a button that opens them all. */
export function TemplateStrip({ templating }: { templating: Templating }) {
  const { t } = useTranslation();
  const { kind, templates, setting, used, insert, toggle } = templating;
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PillRow scroll bleed>
        <Pill
          icon="text-box-search-outline"
          iconOnly={templates.length > 0}
          label={t('templates.title')}
          onPress={() => setPicking(true)}
        />
        {templates.slice(0, CHIPS).map(template => (
          <Pill
            key={template.id}
            label={template.name}
            selected={used.some(({ id }) => id === template.id)}
            onPress={() => toggle(template)}
          />
        ))}
      </PillRow>
      {picking && (
        <TemplatePicker
          kind={kind}
          templates={templates}
          setting={setting}
          onClose={() => setPicking(false)}
          onPick={template => {
            setPicking(false);
            insert(template);
          }}
        />
      )}
    </>
  );
}
