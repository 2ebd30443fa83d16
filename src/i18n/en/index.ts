import { common } from './common';
import { auth } from './auth';
import { settings } from './settings';
import { sync } from './sync';
import { folders } from './folders';
import { documents } from './documents';
import { viewer } from './viewer';
import { pickers } from './pickers';
import { resolutions } from './resolutions';
import { search } from './search';
import { templates } from './templates';
import { assignments } from './assignments';

export const en = {
  common,
  auth,
  settings,
  sync,
  folders,
  documents,
  viewer,
  pickers,
  resolutions,
  search,
  templates,
  assignments,
};
