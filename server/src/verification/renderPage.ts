import { formatTonnes, type Survey } from '@bargemark/domain';
import escapeHtml from 'escape-html';

import { PAGE_STYLES } from './pageStyles';
import type { VerifiedSurvey } from './queries';

/** Formats as the report does: `8 Sep 2027`, where Intl's British format has `Sept`. */
function formatUtcDate(isoText: string): string {
  const [, day, month, year] = new Date(isoText).toUTCString().split(' ');
  return `${Number(day)} ${month} ${year}`;
}

function formatUtcTime(timestamp: string): string {
  const [, hours, minutes] = new Date(timestamp).toISOString().split(/[T:]/);
  return `${formatUtcDate(timestamp)}, ${hours}:${minutes} UTC`;
}

function renderDocument(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${escapeHtml(title)} · Bargemark</title>
    <style>${PAGE_STYLES}</style>
  </head>
  <body><main><p class="brand">Bargemark</p>${contentHtml}</main></body>
</html>`;
}

function renderCargo({ cargoTonnes, calculation }: Survey): string {
  if (cargoTonnes === null) {
    return '<p class="figure">Light survey</p><p class="caption">It has no cargo figure.</p>';
  }
  return `
    <p class="caption">Cargo</p>
    <p class="figure">${formatTonnes(cargoTonnes)}</p>
    ${calculation?.light ? '' : '<p class="note">No light survey was deducted.</p>'}`;
}

function renderRow(label: string, text: string | null | undefined): string {
  return `<div><dt>${label}</dt><dd dir="auto">${escapeHtml(text ?? '')}</dd></div>`;
}

/** The page is public, so it shows only what the report that links to it prints. */
export function renderVerifiedPage({ issuerName, survey }: VerifiedSurvey): string {
  const approval = survey.events.find((event) => event.to === 'approved');
  return renderDocument(
    `Survey ${survey.surveyNumber}`,
    `
    <section class="verified">
      <h1><span aria-hidden="true">✓</span> Approved draft survey</h1>
      <p>These details are on the issuer’s record.</p>
    </section>
    <section>${renderCargo(survey)}</section>
    <section>
      <dl>
        ${renderRow('Issued by', issuerName)}
        ${renderRow('Survey number', survey.surveyNumber)}
        ${renderRow('Barge', survey.bargeName)}
        ${renderRow('Survey date', formatUtcDate(survey.surveyDate))}
        ${renderRow('Approved', approval && formatUtcTime(approval.at))}
      </dl>
    </section>
    <p class="caption">If your copy of the report differs from this page, ask its issuer.</p>`,
  );
}

export function renderUnverifiedPage(): string {
  return renderDocument(
    'Report not found',
    `
    <section class="unverified">
      <h1><span aria-hidden="true">✕</span> Report not found</h1>
      <p>No approved survey has this address.</p>
    </section>
    <p class="caption">Scan the report’s QR code again, or ask its issuer.</p>`,
  );
}
