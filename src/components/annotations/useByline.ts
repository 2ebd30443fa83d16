import type { Annotation } from '../../domain/records/annotation';
import { useNames } from '../../hooks/useContacts';
import { useDates } from '../../i18n';

/** Who made a mark, and when. */
export function useByline() {
  const names = useNames();
  const dates = useDates();
  return ({ authorId, createdAt }: Annotation) =>
    `${names([authorId])} · ${dates.dayAndTime(createdAt)}`;
}
