import { PDFDocument, utf8Encode } from '@cantoo/pdf-lib';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { shorten } from '../characters';
import type { Stroke } from '../ink/stroke';
import { pointsOf } from '../instruction';
import { embedFonts } from '../pdf/embedFonts';
import type { Doc } from '../records/document';
import type { Resolution } from '../records/resolution';
import { minutesAndSeconds } from '../voice/clip';
import type { Lettering } from './lettering';
import { SlipPages } from './SlipPages';
import { SlipType, UNPRINTABLE } from './SlipType';
import { SLIP_WORDING, type SlipLanguage } from './wording';

export interface SlipContent {
  resolution: Resolution;
  document: Pick<Doc, 'number' | 'title' | 'sender'>;
  strokes: readonly Stroke[];
  nameOf(contactId: string): string | undefined;
  language: SlipLanguage;
  /** Draws what the slip's own font lacks. The server has none. */
  lettering?: Lettering;
}

const EXACT_TEXT = 'resolution.txt';

/** A resolution as a PDF of as many pages as it needs. */
export async function writeSlip({
  resolution,
  document,
  strokes,
  nameOf,
  language,
  lettering,
}: SlipContent): Promise<Uint8Array> {
  const words = SLIP_WORDING[language];
  const name = (id: string) => nameOf(id) ?? words.unknown;
  const spell = (date: string) =>
    format(parseISO(date), 'd MMMM yyyy', { locale: words.locale });

  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(`${words.title} ${document.number}`);
  pdf.setAuthor(name(resolution.authorId));
  pdf.setLanguage(language);
  pdf.setCreationDate(parseISO(resolution.createdAt));
  const type = new SlipType(pdf, await embedFonts(pdf), lettering);
  const pages = new SlipPages(pdf, type);
  const aside = { size: 10.5, faint: true };

  pages.text(words.title, { size: 22, bold: true });
  pages.gap(6);
  pages.text(`${document.number} · ${document.title}`, { bold: true });
  pages.text(`${words.sender}: ${document.sender}`, aside);
  pages.rule();

  const points = pointsOf(resolution);
  points.forEach(({ text, executorIds, dueAt }, index) => {
    const executors = executorIds.map((id, nth) =>
      nth === 0 && executorIds.length > 1
        ? `${name(id)} (${words.responsible})`
        : name(id),
    );
    const lines = [
      { line: text.trim(), style: { size: 13 } },
      executors.length > 0 && {
        line: `${words.executors}: ${executors.join(', ')}`,
        style: aside,
      },
      dueAt && { line: `${words.due}: ${spell(dueAt)}`, style: aside },
    ].flatMap(part => (part && part.line ? part : []));
    pages.need(48);
    lines.forEach(({ line, style }, nth) => {
      const number = nth === 0 ? `${index + 1}.` : '';
      const marker = points.length > 1 ? number : undefined;
      pages.text(line, { ...style, marker });
    });
    pages.gap(10);
  });

  if (strokes.length > 0) {
    pages.ink(strokes);
    pages.gap(10);
  }
  if (resolution.audioKey) {
    const ms = resolution.audioInfo?.ms;
    pages.text(
      words.audio(ms ? ` (${minutesAndSeconds(ms + 500)})` : ''),
      aside,
    );
    pages.gap(10);
  }
  if (resolution.transcript) {
    const typist = resolution.transcriptBy && nameOf(resolution.transcriptBy);
    pages.need(48);
    pages.text([words.transcript, typist].filter(Boolean).join(', '), aside);
    pages.text(resolution.transcript);
  }

  pages.rule();
  pages.text(name(resolution.authorId), { bold: true });
  pages.text(spell(resolution.createdAt), aside);
  if (type.inexact) {
    await pdf.attach(utf8Encode(pages.written.join('\n')), EXACT_TEXT, {
      mimeType: 'text/plain',
    });
    if (!lettering) {
      pages.gap(10);
      pages.text(words.unprintable(UNPRINTABLE, EXACT_TEXT), {
        size: 10.5,
        bold: true,
      });
    }
  }
  pages.footers(
    (page, count) =>
      `${shorten(document.number.replace(/\s+/g, ' '), 50)} · ${words.page(page, count)}`,
  );
  await type.embedPictures();
  return pdf.save();
}
