import { fitsIn } from '../characters';
import type { Doc } from '../records/document';
import type { Folder, Intake } from '../records/folder';
import { nameKey, tidyName } from './names';

export const INTAKE_LIMITS = { tooLong: 200, tooMany: 50 } as const;
export type SenderFault = keyof typeof INTAKE_LIMITS;

const listsSender = ({ senders }: Intake, sender: string) =>
  senders.some(listed => nameKey(listed) === nameKey(sender));

/** The intake with one more sender, or why not. A blank or repeated sender changes nothing. */
export function withSender(
  intake: Intake,
  typed: string,
): Intake | SenderFault {
  const sender = tidyName(typed);
  if (nameKey(sender) === '' || listsSender(intake, sender)) {
    return intake;
  }
  if (!fitsIn(sender, INTAKE_LIMITS.tooLong)) {
    return 'tooLong';
  }
  return intake.senders.length >= INTAKE_LIMITS.tooMany
    ? 'tooMany'
    : { ...intake, senders: [...intake.senders, sender] };
}

/** The folders among `earlier` that take part of `intake` first, each with that part. */
export function takenEarlier(intake: Intake, earlier: readonly Folder[]) {
  let { purposes, senders } = intake;
  const taken: (Intake & { folderId: string })[] = [];
  for (const { id, intake: theirs } of earlier) {
    const part = {
      folderId: id,
      purposes: purposes.filter(each => theirs?.purposes.includes(each)),
      senders: senders.filter(each => theirs && listsSender(theirs, each)),
    };
    if (part.purposes.length + part.senders.length > 0) {
      taken.push(part);
      purposes = purposes.filter(each => !part.purposes.includes(each));
      senders = senders.filter(each => !part.senders.includes(each));
    }
  }
  return taken;
}

/** The documents' senders, the most frequent first. */
export function frequentSenders(documents: readonly Doc[]): string[] {
  const counts = new Map<string, number>();
  for (const { sender } of documents) {
    counts.set(sender, (counts.get(sender) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([sender]) => sender);
}
