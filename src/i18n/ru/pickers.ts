import type { pickers as en } from '../en/pickers';
import type { Translation } from '../translation';

export const pickers: Translation<typeof en> = {
  executors: 'Исполнители',
  addExecutor: 'Добавить исполнителя',
  findContact: 'Найти сотрудника',
  noContact: 'Никого не нашлось',
  noContactHint: 'Список контактов ведёт канцелярия.',
  responsible: 'Ответственный',
  makeResponsible: 'Назначить ответственным: {{name}}',
  formerContact: 'Бывший сотрудник',
  dueDate: 'Срок',
  chooseDate: 'Выбрать дату',
  inDays_one: '+{{count}} день',
  inDays_few: '+{{count}} дня',
  inDays_many: '+{{count}} дней',
  inDays_other: '+{{count}} дня',
};
