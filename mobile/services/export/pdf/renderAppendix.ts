import { joinDetails } from '../../../utils/formatText';
import { formatUtcTime } from '../report/formatUtcTime';
import type { ReportEvent } from '../report/reportTypes';

import type { ReportPhoto } from './loadReportPhotos';
import { html, renderLongSection, renderUserText, splitIntoChunks, type Markup } from './markup';

const PHOTOS_PER_ROW = 2;

function renderEvent({ status, actorName, time, comment }: ReportEvent): Markup {
  return html`<div class="event">
    <div>
      <strong>${status}</strong><span>${renderUserText(actorName)}</span><time>${time}</time>
    </div>
    ${comment !== null && html`<p>${renderUserText(comment)}</p>`}
  </div>`;
}

export function renderHistory(history: ReportEvent[]): Markup[] {
  return renderLongSection('History', history.map(renderEvent));
}

/** The caption repeats `statusLabel`, because a watermark is hard to see on a photo. */
function renderPhoto(
  { takenAt, jpegBase64 }: ReportPhoto,
  name: string,
  statusLabel: string,
): Markup {
  const content =
    jpegBase64 === null
      ? html`<p>
          <strong>${name} is missing</strong><br />It was not on the device that made this report.
        </p>`
      : html`<img src="data:image/jpeg;base64,${jpegBase64}" alt="${name}" />`;
  return html`<figure>
    <div class="frame">${content}</div>
    <figcaption class="note">
      ${joinDetails(name, `added ${formatUtcTime(takenAt)}`)} <strong>${statusLabel}</strong>
    </figcaption>
  </figure>`;
}

export function renderPhotos(photos: ReportPhoto[], statusLabel: string): Markup[] {
  const figures = photos.map((photo, index) =>
    renderPhoto(photo, `Photo ${index + 1} of ${photos.length}`, statusLabel),
  );
  const rows = splitIntoChunks(figures, PHOTOS_PER_ROW).map(
    (row) => html`<div class="photos">${row}</div>`,
  );
  return renderLongSection('Photos', rows);
}
