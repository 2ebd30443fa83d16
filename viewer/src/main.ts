import type { ShownFile } from '../../src/domain/viewerMessages';
import { listen, tell } from './host';
import { OpenDocument, type Repair } from './OpenDocument';

const documents = new Map<string, OpenDocument>();
let shownId: string | undefined;
/** Kept open, so that Undo and Back are as quick as Next. */
let previousId: string | undefined;
let upcoming: ShownFile | null = null;

/** The next document waits, so as not to compete with the first moments of the one on show. */
const UPCOMING_DELAY_MS = 100;

function open(file: ShownFile, repair?: Repair): OpenDocument {
  const opened =
    documents.get(file.id) ??
    new OpenDocument(file, wanted => reopen(file, wanted), repair);
  documents.set(file.id, opened);
  return opened;
}

function close(id: string) {
  documents.get(id)?.close();
  documents.delete(id);
}

function reopen(file: ShownFile, repair: Repair) {
  close(file.id);
  const opened = open(file, repair);
  if (file.id === shownId) {
    opened.show(repair.page);
  }
}

function show(
  current: ShownFile | null,
  next: ShownFile | null,
  page?: number,
) {
  const isNew = current?.id !== shownId;
  if (isNew) {
    previousId = shownId;
    shownId = current?.id;
  }
  for (const [id, other] of documents) {
    if (id !== shownId) {
      other.hide();
    }
    if (![shownId, next?.id, previousId].includes(id)) {
      close(id);
    }
  }
  const shown = current && open(current);
  if (isNew) {
    shown?.show(page);
  }
  upcoming = next;
  void Promise.resolve(shown?.settled).then(() =>
    setTimeout(() => upcoming && open(upcoming), UPCOMING_DELAY_MS),
  );
}

listen(message => {
  if (message.type === 'look') {
    const { style } = document.documentElement;
    style.setProperty('--backdrop', message.backdrop);
    style.setProperty('--accent', message.accent);
  } else if (message.type === 'show') {
    show(message.current, message.next, message.page);
  } else if (documents.has(message.id)) {
    documents.get(message.id)?.obey(message);
  } else if (message.type === 'locate') {
    tell({ type: 'located', request: message.request, spot: null });
  }
});

tell({ type: 'ready' });
