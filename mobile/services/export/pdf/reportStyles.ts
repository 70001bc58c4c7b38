import { COLORS } from '../../../constants/colors';
import { PDF_PAGE } from '../../../core/device/pdfPage';
import { joinDetails } from '../../../utils/formatText';
import type { ReportStatus, SurveyReport } from '../report/reportTypes';

import type { Markup } from './markup';

// WebKit prints 7% larger than Chromium, but shrinks a body of this width to the same scale.
const CONTENT_WIDTH_PT = PDF_PAGE.widthPt - 2 * PDF_PAGE.marginPt;

const STATUS_SYMBOLS: Record<ReportStatus['label'], string> = {
  Approved: '✓',
  Provisional: '○',
  Rejected: '✕',
};

/** Returns the style element. Only Chromium prints its margin boxes, which hold no user's text. */
export function renderStyles({ title, numberText, status }: SurveyReport): Markup {
  const marginFont = `font: 9px Roboto, sans-serif; color: ${COLORS.muted}`;
  const rule = `1px solid ${COLORS.mutedTint}`;
  return {
    source: `<style>
@page { size: A4; margin: ${PDF_PAGE.marginPt}pt }
@page {
  @bottom-left { content: "${joinDetails(title, numberText, status.label)}"; ${marginFont} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); ${marginFont} }
}
* { box-sizing: border-box; margin: 0; padding: 0 }
body {
  position: relative; width: ${CONTENT_WIDTH_PT}pt; color: ${COLORS.text};
  font: 11.5px/15px Roboto, "Helvetica Neue", Arial, sans-serif; font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact;
}
bdi { white-space: pre-line }
strong { font-weight: 700 }
small, .note { font-size: 10px; line-height: 13px; color: ${COLORS.muted} }
section, footer { break-inside: avoid }
h1 { font-size: 19px; line-height: 24px; font-weight: 500 }
h2 {
  padding: 13px 0 2px; font-size: 10.5px; letter-spacing: 0.08em; text-transform: uppercase;
  color: ${COLORS.primary};
}
ul { padding-left: 14px }

header {
  display: flex; justify-content: space-between; align-items: flex-end; gap: 24px;
  margin-bottom: 6px; padding-bottom: 9px; border-bottom: 3px solid ${COLORS.primary};
}
.issuer { font-size: 19px; line-height: 24px; font-weight: 700 }
.identity { flex: none; text-align: right }
.status { color: ${COLORS[status.tone]}; background: ${COLORS[`${status.tone}Tint`]}; border-radius: 6px }
strong.status { display: inline-block; margin: 2px 0 0 4px; padding: 3px 8px }
strong.status::before { content: "${STATUS_SYMBOLS[status.label]} " }
p.status { margin-top: 6px; padding: 4px 16px }

.particulars { display: grid; grid: repeat(4, auto) / auto-flow 1fr; column-gap: 36px }
.particulars div { display: flex; justify-content: space-between; gap: 16px; padding: 3px 0 }
.particulars div:not(:nth-child(4n)) { border-bottom: ${rule} }
dt { flex: none; color: ${COLORS.muted} }
dd { font-weight: 500; text-align: right }

.result {
  display: flex; justify-content: space-between; align-items: center; gap: 16px;
  margin-top: 6px; padding: 10px 16px; border-radius: 8px; background: ${COLORS.primaryTint};
}
.result h3 { font-size: 14px; line-height: 19px; font-weight: 500 }
.result strong { flex: none; font-size: 32px; line-height: 38px }
.caveat { font-size: 10.5px; font-weight: 700; color: ${COLORS.warning} }

table { width: 100%; border-spacing: 0 }
th, td { padding: 2px 0 2px 8px; text-align: right; vertical-align: top }
th { font-weight: 400; color: ${COLORS.muted} }
th:first-child { padding-left: 0; text-align: left }
thead th { font-size: 10.5px; font-weight: 500; white-space: nowrap }
h2 + .drafts, h2 + .tanks, h2 + .calculation { margin-top: -19px }
tbody th, tbody td { border-top: ${rule} }
.drafts thead th:first-child { width: 20% }
.calculation .note { padding-top: 2px }
.calculation strong { color: ${COLORS.text} }
.tanks table { table-layout: fixed }
.tanks thead th:first-child { width: 24% }
.tanks thead th:nth-child(even) { width: 17% }
section > .tanks:first-child { padding-top: 8px }

.signatures { display: grid; grid-template-columns: repeat(3, 1fr); gap: 28px }
.drawing { height: 56px; margin-bottom: 4px; border-bottom: 1px solid ${COLORS.outline} }
.drawing svg { display: block; width: 110px; height: 55px }
footer { padding-top: 10px }
footer > div { display: flex; align-items: center; gap: 14px; padding-top: 10px; border-top: ${rule} }
footer svg { flex: none; width: 78px; height: 78px; shape-rendering: crispEdges }
footer a { color: inherit; text-decoration: none }
.credit { flex: none; margin-left: auto }

.appendix { break-before: page }
.event { padding: 4px 0; border-bottom: ${rule} }
.event div { display: grid; grid-template-columns: 90px 1fr 140px }
.event time { text-align: right; color: ${COLORS.muted} }
.event p { padding: 2px 0 0 90px; color: ${COLORS.muted} }
.photos { display: grid; grid-template-columns: 1fr 1fr; gap: 16px; padding: 4px 0 6px }
.frame {
  display: flex; justify-content: center; align-items: center; height: 240px; margin-bottom: 3px;
  text-align: center; background: ${COLORS.background};
}
.frame img { width: 100%; height: 100%; object-fit: contain }
figcaption strong { float: right; color: ${COLORS[status.tone]} }

/* A mark that the end of the document would cut wraps into a hidden column. */
.watermarks {
  position: absolute; top: 0; left: 0; width: 100%; height: 100%; padding-top: 170px;
  display: flex; flex-flow: column wrap; gap: 213px; overflow: hidden;
}
.watermarks div { flex: none; width: 100%; height: 300px; padding-top: 108px }
.watermarks p {
  font-size: 76px; line-height: 84px; font-weight: 700; text-align: center; text-transform: uppercase;
  color: ${COLORS[status.tone]}24; transform: rotate(-24deg);
}
</style>`,
  };
}
