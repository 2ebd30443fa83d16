import type { TemplateKind } from '../domain/records/template';

/** The screens of an unlocked app. Parameters are ids and plain values, never records. */
export type Routes = {
  Folders: undefined;
  FolderEditor: { folderId?: string };
  FolderSettings: undefined;
  ManagerLists: undefined;
  DocumentList: { folderId: string };
  DocumentViewer: {
    documentId: string;
    /** The documents to work through, in order. */
    run?: string[];
    page?: number;
    /** Words to mark on the pages. */
    find?: string[];
  };
  ButtonSettings: undefined;
  ResolutionEditor: {
    documentId: string;
    draftId?: string;
    templateId?: string;
  };
  ResolutionDetail: { resolutionId: string };
  ToTranscribe: undefined;
  Search: undefined;
  Templates: undefined;
  TemplateEditor: {
    templateId?: string;
    kind?: TemplateKind;
    from?: { entity: 'resolution' | 'assignment'; id: string };
  };
  Assignments: undefined;
  AssignmentDetail: { assignmentId: string };
  NewAssignment: { documentId?: string };
  Waiting: undefined;
  Settings: undefined;
  ChangePin: undefined;
};
