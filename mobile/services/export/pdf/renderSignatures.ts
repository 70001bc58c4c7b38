import { SIGNATURE_VIEW_BOX } from '@bargemark/domain';

import { COLORS } from '../../../constants/colors';
import type { ReportSignature, SurveyReport } from '../report/reportTypes';

import { html, renderSection, renderUserText, type Markup } from './markup';

function renderSignature({ name, role, time, svgPath }: ReportSignature): Markup {
  return html`<div>
    <div class="drawing">
      <svg viewBox="0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}">
        <path
          d="${svgPath}"
          fill="none"
          stroke="${COLORS.text}"
          stroke-width="6"
          stroke-linecap="round"
          stroke-linejoin="round"
        />
      </svg>
    </div>
    <p><strong>${renderUserText(name)}</strong> · ${role}</p>
    <p class="note">${time}</p>
  </div>`;
}

function renderUnsignedRole(role: string): Markup {
  return html`<div>
    <div class="drawing"></div>
    <p>${role}</p>
    <p class="note">Not signed</p>
  </div>`;
}

export function renderSignatures({ signatures, unsignedRoles }: SurveyReport): Markup {
  const blocks = [...signatures.map(renderSignature), ...unsignedRoles.map(renderUnsignedRole)];
  return renderSection('Signatures', html`<div class="signatures">${blocks}</div>`);
}
