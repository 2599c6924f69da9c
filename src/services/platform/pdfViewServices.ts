export interface PdfViewServices {}
