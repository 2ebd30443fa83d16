import type { Annotation } from '../records/annotation';

/** Later marks lie over earlier ones. */
export const byAge = (a: Annotation, b: Annotation): number =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt);

export const byPage = (a: Annotation, b: Annotation): number =>
  a.page - b.page || byAge(a, b);
