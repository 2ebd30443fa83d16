import type { SystemNames } from '../domain/folders/names';
import { folders as en } from './en/folders';
import { folders as ru } from './ru/folders';

/** Inbox and Archive in every language: a desk's two users may each read another. */
export const SYSTEM_NAMES: readonly SystemNames[] = [en, ru];
