import type { ScreenSet } from '../screenSet';
import { ResolutionDetailScreen } from './ResolutionDetailScreen';
import { ResolutionEditorScreen } from './ResolutionEditorScreen';
import { ToTranscribeScreen } from './ToTranscribeScreen';

export const resolutionsScreens: ScreenSet = {
  ResolutionEditor: ResolutionEditorScreen,
  ResolutionDetail: ResolutionDetailScreen,
  ToTranscribe: ToTranscribeScreen,
};
