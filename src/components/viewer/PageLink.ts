import { createStore } from 'zustand';
import type { Point } from '../../domain/marks/plane';
import {
  type ByteSource,
  type DocumentOrder,
  type FromPage,
  fromPageSchema,
  type PageEvent,
  type Spot,
  type Stage,
  type ToPage,
} from '../../domain/viewerMessages';

/** What the page last said of a document. */
export interface Report {
  stage?: Stage;
  position?: PageEvent<'position'>;
  found?: PageEvent<'found'>;
}

interface LinkState {
  /** Counts the page's starts: after each, it knows nothing. Zero until the first. */
  start: number;
  reports: Record<string, Report>;
}

function parse(text: string): FromPage | undefined {
  try {
    return fromPageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The app's end of the messages to and from the PDF page. */
export class PageLink {
  readonly state = createStore<LinkState>(() => ({ start: 0, reports: {} }));
  private readonly listeners = new Set<(event: FromPage) => void>();
  private readonly questions = new Map<number, (spot: Spot | null) => void>();
  private lastRequest = 0;

  constructor(
    private readonly post: (text: string) => void,
    private readonly read: (source: ByteSource) => Promise<string | undefined>,
  ) {}

  send(message: ToPage) {
    this.post(JSON.stringify(message));
  }

  order(id: string, order: DocumentOrder) {
    this.send({ ...order, id });
  }

  /** What lies at a view point, or mid-view; with `through`, also the words up to there. */
  locate(id: string, at?: Point, through?: Point): Promise<Spot | null> {
    const request = ++this.lastRequest;
    return new Promise(resolve => {
      this.questions.set(request, resolve);
      this.order(id, { type: 'locate', request, at, through });
    });
  }

  listen(listener: (event: FromPage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Forgets all that a page which is gone has said. */
  reset() {
    this.questions.forEach(answer => answer(null));
    this.questions.clear();
    this.state.setState({ reports: {} });
  }

  note(id: string, news: Report) {
    this.state.setState(({ reports }) => ({
      reports: { ...reports, [id]: { ...reports[id], ...news } },
    }));
  }

  receive(text: string) {
    const event = parse(text);
    if (!event) {
      return;
    }
    switch (event.type) {
      case 'ready':
        this.reset();
        return this.state.setState(({ start }) => ({ start: start + 1 }));
      case 'read':
        void this.answer(event);
        return;
      case 'located':
        this.questions.get(event.request)?.(event.spot);
        this.questions.delete(event.request);
        return;
      case 'stage':
        return this.note(event.id, { stage: event.stage });
      case 'position':
        return this.note(event.id, { position: event });
      case 'found':
        return this.note(event.id, { found: event });
      default:
        this.listeners.forEach(listener => listener(event));
    }
  }

  private async answer({ request, source }: PageEvent<'read'>) {
    const { start } = this.state.getState();
    const base64 = await this.read(source).catch(() => undefined);
    if (start === this.state.getState().start) {
      this.send({ type: 'bytes', request, base64: base64 ?? null });
    }
  }
}
