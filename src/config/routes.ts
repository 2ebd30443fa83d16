import type { AssignmentForm } from '../domain/assignmentForm';
import type { TemplateKind } from '../domain/records/template';

/** The screens of an unlocked app. Parameters are ids and plain values, never records. */
export type Routes = {
  Folders: undefined;
  FolderEditor: {
    folderId?: string;
    /** Documents to move into the new folder once it is saved. */
    moving?: string[];
  };
  FolderSettings: undefined;
  ManagerLists: undefined;
  DocumentList: { folderId: string };
  DocumentViewer: {
    documentId: string;
    /** The documents to list beside it, in order. Those that wait make the run. */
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
  NewAssignment: {
    documentId?: string;
    /** What the form held when its Save was undone. */
    undone?: AssignmentForm;
  };
  Waiting: undefined;
  Settings: undefined;
  ChangePin: undefined;
};
