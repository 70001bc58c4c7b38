import type { Survey, SurveyStatus } from '@bargemark/domain';

import { formatUtcTime } from './formatUtcTime';
import type { ReportStatus } from './reportTypes';

const PROVISIONAL_DETAILS: Record<Exclude<SurveyStatus, 'rejected'>, string> = {
  draft: 'The surveyor has not signed this survey yet.',
  returned: 'This survey was returned to the surveyor for revision.',
  submitted: 'This survey is waiting for the broker’s review.',
  forwarded: 'This survey is waiting for the client’s approval.',
  approved: 'The client’s approval has not reached the issuer’s record yet.',
};

export function getReportStatus({ status, verificationUrl, events }: Survey): ReportStatus {
  if (status === 'rejected') {
    const detail = 'Do not rely on this figure. The history gives the reason.';
    return { label: 'Rejected', tone: 'danger', detail };
  }

  // Only the server assigns `verificationUrl`, so an approval in the outbox has none.
  const approval = verificationUrl && events.find((event) => event.to === 'approved');
  return approval
    ? { label: 'Approved', tone: 'success', detail: `Approved ${formatUtcTime(approval.at)}.` }
    : { label: 'Provisional', tone: 'warning', detail: PROVISIONAL_DETAILS[status] };
}
