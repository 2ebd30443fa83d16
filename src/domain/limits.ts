const MB = 1024 * 1024;

export const LIMITS = {
  pdfBytes: 200 * MB,
  pdfPages: 5000,
  photoBytes: 10 * MB,
  mediaBytes: 25 * MB,
  outboxItemBytes: MB,
  audioMs: 5 * 60 * 1000,
  folderName: 40,
  templateName: 80,
  assignmentTitle: 200,
  text: 4000,
  comment: 2000,
  points: 50,
  executors: 100,
  attachments: 10,
} as const;
