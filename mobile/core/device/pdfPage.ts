/** An A4 page in points. The printer and the report's `@page` rule both take its margin. */
export const PDF_PAGE = { widthPt: 595, heightPt: 842, marginPt: 36 } as const;
