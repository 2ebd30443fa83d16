export const pickers = {
  executors: 'Executors',
  addExecutor: 'Add executor',
  findContact: 'Find a person',
  noContact: 'Nobody by that name',
  noContactHint: 'The back office keeps the contact list.',
  responsible: 'Responsible',
  makeResponsible: 'Make {{name}} responsible',
  formerContact: 'Former contact',
  dueDate: 'Due date',
  chooseDate: 'Choose a date',
  inDays_one: '+{{count}} day',
  inDays_other: '+{{count}} days',
};
