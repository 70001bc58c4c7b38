import { formatNumber } from '@bargemark/domain';
import { renderSVG } from 'uqr';

import { joinDetails } from '../../../utils/formatText';
import type { SurveyReport } from '../report/reportTypes';

import type { ReportPhoto } from './loadReportPhotos';
import { html, renderSection, renderUserText, type Markup, type MarkupContent } from './markup';
import { renderHistory, renderPhotos } from './renderAppendix';
import { renderCalculation, renderDrafts, renderTanks } from './renderFigures';
import { renderSignatures } from './renderSignatures';
import { renderWatermarks } from './renderWatermarks';
import { renderStyles } from './reportStyles';

function renderLetterhead(report: SurveyReport): Markup {
  const addressLines = report.issuerAddress?.split('\n').map((line) => line.trim()) ?? [];
  return html`<header>
    <div>
      <p class="issuer">${renderUserText(report.issuerName)}</p>
      <p class="note">${renderUserText(joinDetails(...addressLines))}</p>
    </div>
    <div class="identity">
      <h1>${report.title}</h1>
      <p>${report.numberText} <strong class="status">${report.status.label}</strong></p>
    </div>
  </header>`;
}

function renderParticulars({ particulars }: SurveyReport): Markup {
  const items = particulars.map(
    ({ label, text }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${renderUserText(text)}</dd>
      </div>`,
  );
  return html`<dl class="particulars">${items}</dl>`;
}

function renderResult({ result }: SurveyReport): Markup {
  return html`<section class="result">
    <div>
      <h3>${result.label}</h3>
      <p class="caveat">${result.caveat}</p>
      <p class="note">${result.declaredText}</p>
    </div>
    <strong>${formatNumber(result.tonnes, result.decimalCount)} t</strong>
  </section>`;
}

function renderStatusNotice({ status }: SurveyReport): Markup {
  return html`<section>
    <p class="status"><strong>${status.label}.</strong> ${status.detail}</p>
  </section>`;
}

function renderNotes({ remarks, warnings }: SurveyReport): MarkupContent {
  const warningItems = warnings.map((warning) => html`<li>${warning}</li>`);
  return [
    remarks !== null && renderSection('Remarks', html`<p>${renderUserText(remarks)}</p>`),
    warnings.length > 0 &&
      renderSection(
        'Warnings',
        html`<ul>
          ${warningItems}
        </ul>`,
      ),
  ];
}

function renderFooter({ verificationUrl, status }: SurveyReport): Markup {
  // The white space around the QR code is its quiet zone.
  const verification =
    verificationUrl !== null &&
    html`${{ source: renderSVG(verificationUrl, { ecc: 'M', border: 0 }) }}
      <div class="note">
        <p><strong>${status.detail}</strong></p>
        <p>Scan to check this report against the issuer’s record.</p>
        <a href="${verificationUrl}">${verificationUrl}</a>
      </div>`;
  return html`<footer>
    <div>
      ${verification}
      <p class="note credit">Made with Bargemark</p>
    </div>
  </footer>`;
}

function renderAppendix(report: SurveyReport, photos: ReportPhoto[]): MarkupContent {
  const sections = [...renderHistory(report.history), ...renderPhotos(photos, report.status.label)];
  return (
    sections.length > 0 && html`<div class="appendix">${renderLetterhead(report)}${sections}</div>`
  );
}

/** Returns a self-contained document: it has no script and loads nothing. */
export function renderReportHtml(report: SurveyReport, photos: ReportPhoto[]): string {
  const isMarked = report.status.label !== 'Approved';
  const content = [
    renderLetterhead(report),
    renderParticulars(report),
    renderResult(report),
    isMarked && renderStatusNotice(report),
    renderDrafts(report),
    renderTanks(report),
    renderCalculation(report),
    renderNotes(report),
    html`<section>${renderSignatures(report)}${renderFooter(report)}</section>`,
    renderAppendix(report, photos),
    // The last page may end above its first watermark, so the notice closes the document.
    isMarked && [renderStatusNotice(report), renderWatermarks(report)],
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${joinDetails(report.title, report.numberText)}</title>
        ${renderStyles(report)}
      </head>
      <body>
        ${content}
      </body>
    </html>`.source;
}
