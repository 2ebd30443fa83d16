import type { ScreenSet } from '../screenSet';
import { TemplateEditorScreen } from './TemplateEditorScreen';
import { TemplatesScreen } from './TemplatesScreen';

export const templatesScreens: ScreenSet = {
  Templates: TemplatesScreen,
  TemplateEditor: TemplateEditorScreen,
};
