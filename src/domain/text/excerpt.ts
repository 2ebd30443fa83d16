import { joinSpans, type Hit } from './spans';
import type { Span } from './tokens';

export interface MarkedText {
  text: string;
  spans: Span[];
}

const LENGTH = 90;
/** How much is shown before the first marked word. */
const LEAD = 24;

/** The hit from which the most different terms lie within one excerpt. */
function bestStart(
  hits: readonly Hit[],
  needed: (hit: Hit) => boolean,
): Hit | undefined {
  let best: Hit | undefined;
  let most = 0;
  hits.forEach((first, at) => {
    const scores = new Map<Hit['term'], number>();
    for (
      let next = at;
      next === at ||
      (hits[next]?.end ?? Infinity) <= first.start + LENGTH - LEAD;
      next++
    ) {
      const hit = hits[next]!;
      const score = (needed(hit) ? 100 : 2) + Number(hit.exact);
      scores.set(hit.term, Math.max(score, scores.get(hit.term) ?? 0));
    }
    const total = Array.from(scores.values()).reduce((a, b) => a + b);
    if (total > most) {
      best = first;
      most = total;
    }
  });
  return best;
}

/** A line or two of whole words round the best of a text's hits, with an ellipsis where it is cut. */
export function excerptOf(
  text: string,
  hits: readonly Hit[],
  needed: (hit: Hit) => boolean,
): MarkedText {
  const first = bestStart(hits, needed) ?? { start: 0, end: 0 };
  const earliest = Math.max(
    0,
    Math.min(first.start - LEAD, text.length - LENGTH),
  );
  const gapBefore = text.slice(earliest, first.start).search(/\s/);
  const start =
    earliest === 0 ? 0 : gapBefore < 0 ? first.start : earliest + gapBefore + 1;
  const latest = Math.max(first.end, start + LENGTH);
  const gapAfter = text.slice(first.end, latest + 1).search(/\s\S*$/);
  const end =
    latest >= text.length ? text.length : first.end + Math.max(0, gapAfter);
  const opening = start > 0 ? '…' : '';
  const shift = opening.length - start;
  return {
    text:
      opening +
      text.slice(start, end).replace(/\s/g, ' ') +
      (end < text.length ? '…' : ''),
    spans: joinSpans(
      hits.filter(hit => hit.start >= start && hit.end <= end),
    ).map(span => ({
      start: span.start + shift,
      end: span.end + shift,
    })),
  };
}
