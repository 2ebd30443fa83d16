import type { Template } from '../records/template';

type Counts = Record<string, number>;

/** How often each template was chosen on this device, in all and by sender, the latest sender last. */
export interface TemplateUse {
  total: Counts;
  senders: [string, Counts][];
}

const SENDERS_KEPT = 300;

const countsFor = (use: TemplateUse, sender?: string) =>
  use.senders.find(([name]) => name === sender)?.[1] ?? {};
const plusOne = (counts: Counts, id: string) => ({
  ...counts,
  [id]: (counts[id] ?? 0) + 1,
});

export function withUse(
  use: TemplateUse,
  templateId: string,
  senders: readonly string[],
): TemplateUse {
  const chosen = [...new Set(senders)].map((sender): [string, Counts] => [
    sender,
    plusOne(countsFor(use, sender), templateId),
  ]);
  return {
    total: plusOne(use.total, templateId),
    senders: [
      ...use.senders.filter(([name]) => !senders.includes(name)),
      ...chosen,
    ].slice(-SENDERS_KEPT),
  };
}

/** The order set in Settings. The id breaks ties, so that every device agrees. */
export const byTemplateOrder = (a: Template, b: Template): number =>
  (a.position ?? 0) - (b.position ?? 0) || (a.id < b.id ? -1 : 1);

/** First what was chosen for this sender, then what is used most, then the order in Settings. */
export function rankTemplates(
  templates: readonly Template[],
  use: TemplateUse,
  sender?: string,
): Template[] {
  const forSender = countsFor(use, sender);
  return [...templates].sort(
    (a, b) =>
      (forSender[b.id] ?? 0) - (forSender[a.id] ?? 0) ||
      (use.total[b.id] ?? 0) - (use.total[a.id] ?? 0) ||
      byTemplateOrder(a, b),
  );
}
