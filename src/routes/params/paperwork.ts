export const PAPERWORK_ROUTES = {
  templates: 'Templates',
  templateEditor: 'TemplateEditor',
  signedDocument: 'SignedDocument',
} as const;

export type PaperworkStackParams = {
  Templates: undefined;
  TemplateEditor: { templateId: string };
  SignedDocument: { clientId: string; documentId: string };
};
