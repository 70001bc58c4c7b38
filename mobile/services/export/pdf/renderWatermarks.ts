import type { SurveyReport } from '../report/reportTypes';

import { html, type Markup } from './markup';

const MARKS_PER_PAGE = 2;
const MIN_LINES_PER_PAGE = 50;
// The most that the particulars, tanks, warnings and photos fill within their limits.
const MAX_FIXED_PAGE_COUNT = 40;

/** Returns an upper bound, which assumes that every character of free text is a line break. */
function getMaxPageCount({ remarks, history }: SurveyReport): number {
  const lineCount = [remarks, ...history.map(({ comment }) => comment)].join('').length;
  return MAX_FIXED_PAGE_COUNT + history.length + Math.ceil(lineCount / MIN_LINES_PER_PAGE);
}

/**
 * Renders the status across every page. WebKit repeats no fixed element, table header or margin
 * box when it prints, so a column of marks runs down the document and is clipped at its end.
 */
export function renderWatermarks(report: SurveyReport): Markup {
  const mark = html`<div><p>${report.status.label}</p></div>`;
  const marks = Array.from({ length: MARKS_PER_PAGE * getMaxPageCount(report) }, () => mark);
  return html`<div class="watermarks" aria-hidden="true">${marks}</div>`;
}
