import { Option } from 'commander';
import { DATE_ORDERS } from '../documents/parseDue';

export const MANAGER = ['--manager <email>', "the manager's e-mail"] as const;

export const dateOrderOption = () =>
  new Option(
    '--date-order <order>',
    'whether 03/04/2027 has the day or the month first',
  ).choices(DATE_ORDERS);
