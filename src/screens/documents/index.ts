import type { ScreenSet } from '../screenSet';
import { ButtonSettingsScreen } from './ButtonSettingsScreen';
import { DocumentListScreen } from './DocumentListScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';

export const documentsScreens: ScreenSet = {
  DocumentList: DocumentListScreen,
  DocumentViewer: DocumentViewerScreen,
  ButtonSettings: ButtonSettingsScreen,
};
