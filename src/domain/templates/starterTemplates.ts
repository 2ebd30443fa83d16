import type { Template } from '../records/template';

/** A template as a user writes it. */
export type TemplateFields = Pick<
  Template,
  | 'kind'
  | 'name'
  | 'body'
  | 'executorIds'
  | 'deadline'
  | 'morePoints'
  | 'pinned'
>;

type Starter = Omit<TemplateFields, 'name' | 'body'> &
  Record<'en' | 'ru', [name: string, body: string]>;

const working = (days: number) => ({ unit: 'workingDays', days }) as const;

const STARTERS: Starter[] = [
  {
    kind: 'resolution',
    pinned: true,
    deadline: working(10),
    en: ['For action', 'For action. Report back by {due}.'],
    ru: ['В работу', 'В работу. Доложить до {due}.'],
  },
  {
    kind: 'resolution',
    pinned: true,
    deadline: working(3),
    en: ['Prepare a reply', 'Prepare a reply to {number} and report back.'],
    ru: ['Подготовить ответ', 'Подготовить ответ на № {number} и доложить.'],
  },
  {
    kind: 'resolution',
    deadline: working(5),
    en: ['Give an opinion', 'Give your opinion on “{title}”.'],
    ru: ['Дать заключение', 'Дать заключение по документу «{title}».'],
  },
  {
    kind: 'resolution',
    en: ['For information', 'For your information and use in your work.'],
    ru: ['К сведению', 'К сведению и использованию в работе.'],
  },
  {
    kind: 'resolution',
    deadline: working(1),
    en: ['Urgent', 'Deal with this urgently, and report to me in person.'],
    ru: ['Срочно', 'Срочно рассмотреть и доложить лично.'],
  },
  {
    kind: 'resolution',
    deadline: { unit: 'documentDue' },
    en: ['Carry out on time', 'Carry this out by {due}.'],
    ru: ['Исполнить в срок', 'Исполнить в срок до {due}.'],
  },
  {
    kind: 'resolution',
    deadline: working(5),
    en: ['Make proposals', 'Make proposals on {blank}.'],
    ru: ['Дать предложения', 'Представить предложения по {blank}.'],
  },
  {
    kind: 'resolution',
    deadline: working(3),
    en: ['Agree with others', 'Agree a position with {blank} and report back.'],
    ru: ['Согласовать', 'Согласовать позицию с {blank} и доложить.'],
  },
  {
    kind: 'resolution',
    deadline: working(3),
    en: [
      'Decline politely',
      'Write to {sender} declining {number} of {date}, with our reasons.',
    ],
    ru: [
      'Подготовить отказ',
      'Подготовить мотивированный отказ на № {number} от {date} ({sender}).',
    ],
  },
  {
    kind: 'resolution',
    deadline: working(2),
    en: ['Discuss with me', 'Please come and discuss this with me.'],
    ru: ['Переговорить', 'Прошу переговорить.'],
  },
  {
    kind: 'assignment',
    deadline: working(2),
    en: [
      'Arrange a meeting',
      'Arrange a meeting with {blank} and send me the agenda.',
    ],
    ru: [
      'Организовать встречу',
      'Организовать встречу с {blank} и прислать повестку.',
    ],
  },
  {
    kind: 'assignment',
    deadline: working(5),
    en: [
      'Prepare a briefing',
      'Prepare a one-page briefing on {blank} by {due}.',
    ],
    ru: ['Подготовить справку', 'Подготовить справку по {blank} до {due}.'],
  },
  {
    kind: 'assignment',
    deadline: working(1),
    en: [
      'Report progress',
      'Report on progress, and name anything that holds it up.',
    ],
    ru: [
      'Доложить о ходе работ',
      'Доложить о ходе работ и о том, что им мешает.',
    ],
  },
];

const inLanguage = (language: 'en' | 'ru'): TemplateFields[] =>
  STARTERS.map(({ kind, pinned, deadline, [language]: [name, body] }) => ({
    kind,
    pinned,
    deadline,
    name,
    body,
  }));

/** These become the user's own records, so they are data and not interface text. */
export const STARTER_TEMPLATES = { en: inLanguage('en'), ru: inLanguage('ru') };
