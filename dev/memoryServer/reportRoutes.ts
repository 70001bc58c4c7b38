import {
  activityReportQuerySchema,
  assertCanViewReports,
  parseInput,
  SURVEY_STATUSES,
  toDecimal,
  UNTOTALLED_STATUSES,
  type ActivityGrouping,
  type ActivityReportQuery,
  type ActivityReportRow,
  type Actor,
  type Survey,
} from '@bargemark/domain';
import { format, parseISO } from 'date-fns';
import { Router } from 'express';

import type { Store } from './store';

interface Group extends Pick<ActivityReportRow, 'groupKey' | 'groupLabel'> {
  sortKey: string;
}

function getGroup(store: Store, survey: Survey, groupBy: ActivityGrouping): Group {
  const { clientId, status, surveyDate, surveyorId, surveyorName } = survey;
  switch (groupBy) {
    case 'status': {
      const groupLabel = status.charAt(0).toUpperCase() + status.slice(1);
      return { groupKey: status, groupLabel, sortKey: `${SURVEY_STATUSES.indexOf(status)}` };
    }
    case 'client': {
      const groupLabel = store.clients.findRow(clientId)?.name ?? 'No client';
      return { groupKey: clientId, groupLabel, sortKey: groupLabel };
    }
    case 'surveyor':
      return { groupKey: surveyorId, groupLabel: surveyorName, sortKey: surveyorName };
    case 'month': {
      const date = parseISO(surveyDate);
      return {
        groupKey: format(date, 'yyyy-MM'),
        groupLabel: format(date, 'MMM yyyy'),
        sortKey: surveyDate,
      };
    }
  }
}

function sumTonnes(surveys: Survey[]): number {
  return surveys
    .reduce((sum, survey) => sum.plus(survey.cargoTonnes ?? 0), toDecimal(0))
    .toNumber();
}

function aggregateActivity(
  store: Store,
  actor: Actor,
  { groupBy, from, to }: ActivityReportQuery,
): ActivityReportRow[] {
  const groups = new Map<string | null, Group & { surveys: Survey[] }>();
  for (const survey of store.surveys.listVisibleRows(actor)) {
    if ((from && survey.surveyDate < from) || (to && survey.surveyDate > to)) continue;
    const group = getGroup(store, survey, groupBy);
    const surveys = groups.get(group.groupKey)?.surveys ?? [];
    groups.set(group.groupKey, { ...group, surveys: [...surveys, survey] });
  }

  const sortedGroups = [...groups.values()].sort((a, b) => a.sortKey.localeCompare(b.sortKey));
  return sortedGroups.map(({ groupKey, groupLabel, surveys }) => {
    const totalled = surveys.filter(
      ({ status }) => groupBy === 'status' || !UNTOTALLED_STATUSES.includes(status),
    );
    return {
      groupKey,
      groupLabel,
      surveyCount: surveys.length,
      totalTonnes: sumTonnes(totalled),
      loadingTonnes: sumTonnes(totalled.filter(({ type }) => type === 'loading')),
      dischargeTonnes: sumTonnes(totalled.filter(({ type }) => type === 'discharge')),
      approvedTonnes: sumTonnes(totalled.filter(({ status }) => status === 'approved')),
    };
  });
}

export function createReportRoutes(store: Store): Router {
  return Router().get('/reports', (request, response) => {
    const { member } = response.locals;
    assertCanViewReports(member.role);
    const query = parseInput(activityReportQuerySchema, request.query);
    response.json({ rows: aggregateActivity(store, member, query) });
  });
}
