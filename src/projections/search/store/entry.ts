import type { DocumentStatus, Purpose } from '../../../domain/records/document';

/** What filters ask about. It changes without the entry's words being read again. */
export type Facets =
  | {
      kind: 'assignment';
      finished: boolean;
      /** If so, once finished it may lie in the archive with its document. */
      onDocument?: boolean;
    }
  | {
      kind: 'document';
      purpose: Purpose;
      status: DocumentStatus;
      folderId: string;
      forwardedByAssistant: boolean;
      /** Whether the text of its pages is on the device. */
      hasText: boolean;
    };

/** Title, sender, the user's own words, and page text: the order in which matches rank. */
export const FIELD_COUNT = 4;
export type Fields = readonly [
  title: readonly string[],
  sender: readonly string[],
  own: readonly string[],
  pages: readonly string[],
];

/** One thing that search can find. */
export interface Entry {
  id: string;
  number: string;
  fields: Fields;
  /** The ids of the other records that its words came from. */
  links: readonly string[];
  /** In milliseconds. */
  receivedAt: number;
  dueAt: number | null;
  /** Changes whenever anything but the facets does. */
  print: number;
  facets: Facets;
}

/** What the index keeps of an entry besides its words. The number is squashed. */
export type Stub = readonly [
  id: string,
  receivedAt: number,
  dueAt: number | null,
  number: string,
  print: number,
];

/** Newest first, and by id between equals. */
export const comesBefore = (a: Stub, b: Stub): boolean =>
  a[1] > b[1] || (a[1] === b[1] && a[0] < b[0]);

/** In milliseconds, `to` being exclusive. */
export interface Period {
  from: number;
  to: number;
}

/** The index remembers what a filter lets through for as long as the same object is used. */
export interface Filter {
  accepts(facets: Facets): boolean;
  received?: Period;
  due?: Period;
}
