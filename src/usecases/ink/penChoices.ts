import { z } from 'zod';
import type { Workspace } from '../Workspace';

const KEY = 'pen';

const choicesSchema = z.object({
  version: z.literal(1).default(1),
  colour: z.enum(['blue', 'black', 'red', 'green']).default('blue'),
  width: z.enum(['fine', 'medium', 'bold']).default('medium'),
  penSeen: z.boolean().default(false),
  /** Set once the user overrules the habit of fingers drawing only until a pen is seen. */
  fingersDraw: z.boolean().optional(),
});
export type PenChoices = z.infer<typeof choicesSchema>;

/** How the user writes on this device. */
export const penChoices = ({ local }: Workspace): PenChoices =>
  choicesSchema.safeParse(JSON.parse(local.get(KEY) ?? '{}')).data ??
  choicesSchema.parse({});

export const fingersDraw = (choices: PenChoices): boolean =>
  choices.fingersDraw ?? !choices.penSeen;

export function choosePen(
  workspace: Workspace,
  changes: Partial<PenChoices>,
): void {
  const choices = { ...penChoices(workspace), ...changes };
  // A choice that cannot be stored is not worth interrupting the writing for.
  workspace.local.set(KEY, JSON.stringify(choices)).catch(() => {});
}
