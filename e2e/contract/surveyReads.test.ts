import { buildTank } from '@bargemark/domain/__tests__/builders';
import { getRefusal, pullPage } from '@bargemark/server/__tests__/support/apiClient';
import {
  buildAction,
  createLightSurvey,
  createSurvey,
  pushCommand,
} from '@bargemark/server/__tests__/support/firm';

import { createFirm } from './support/accounts';
import { describeContract } from './support/servers';

const DORDRECHT = { lat: 51.81, lng: 4.6736 };

describeContract(
  (server) => {
    let firm;
    let approvedSurvey;
    beforeAll(async () => {
      firm = await createFirm(server);
      await firm.admin.api.put('/organization').send({ sendBackMode: 'reject' }).expect(200);
      approvedSurvey = await createSurvey(firm, 'approved', {
        ...DORDRECHT,
        surveyDate: '2027-01-31',
        tanks: [buildTank({ tonnes: 0.9 })],
      });
      await createSurvey(firm, 'submitted', {
        type: 'discharge',
        surveyDate: '2027-02-01',
        tanks: [buildTank({ tonnes: 9.8 })],
      });
      await createLightSurvey(firm, 'forwarded');
      await createSurvey(firm, 'draft', { clientId: null });
      await pushCommand(
        firm.broker,
        buildAction('survey.reject', await createSurvey(firm, 'submitted')),
      );
    });

    async function getReportRows(account, query) {
      return (await account.api.get('/reports').query(query).expect(200)).body.rows;
    }

    test.each([
      ['admin', ['approved', 'draft', 'forwarded', 'rejected', 'submitted']],
      ['surveyor', ['approved', 'draft', 'forwarded', 'rejected', 'submitted']],
      ['broker', ['approved', 'forwarded', 'rejected', 'submitted']],
      ['approver', ['approved', 'forwarded']],
    ])('syncs the surveys that the %s may see', async (accountName, expectedStatuses) => {
      const { surveys } = await pullPage(firm[accountName]);

      expect(surveys.map((survey) => survey.status).sort()).toEqual(expectedStatuses);
    });

    test('syncs an empty page when nothing changed', async () => {
      const { cursor } = await pullPage(firm.admin);

      expect(await pullPage(firm.admin, cursor)).toEqual({
        cursor,
        hasMore: false,
        requiresReset: false,
        isRestored: false,
        organization: null,
        members: [],
        clients: [],
        barges: [],
        surveys: [],
        notifications: [],
        deletions: [],
      });
    });

    test.each([
      ['admin', []],
      ['surveyor', ['approved', 'rejected']],
      ['broker', ['approved', 'submitted', 'submitted', 'submitted', 'submitted']],
      ['approver', ['forwarded', 'forwarded']],
    ])('notifies the %s of %j', async (accountName, expectedEvents) => {
      const { notifications } = await pullPage(firm[accountName]);

      expect(notifications.map(({ event }) => event).sort()).toEqual(expectedEvents);
    });

    test('syncs a notification that its member marked as read', async () => {
      const { cursor, notifications } = await pullPage(firm.broker);

      await firm.broker.api
        .put(`/notifications/${notifications[0].id}`)
        .send({ read: true })
        .expect(200);

      const page = await pullPage(firm.broker, cursor);
      expect(page.notifications).toEqual([{ ...notifications[0], read: true }]);
    });

    test("refuses to mark another member's notification", async () => {
      const [{ id }] = (await pullPage(firm.broker)).notifications;

      const response = await firm.admin.api.put(`/notifications/${id}`).send({ read: true });

      expect(getRefusal(response)).toBe('404 not_found');
    });

    test('sums exact tonnes, without those of light, draft and rejected surveys', async () => {
      expect(await getReportRows(firm.admin, { groupBy: 'surveyor' })).toEqual([
        {
          groupKey: firm.surveyor.member.id,
          groupLabel: 'Test surveyor',
          surveyCount: 5,
          totalTonnes: 1989.3,
          loadingTonnes: 999.1,
          dischargeTonnes: 990.2,
          approvedTonnes: 999.1,
        },
      ]);
    });

    test('gives draft and rejected surveys their tonnes in the status grouping', async () => {
      expect(await getReportRows(firm.admin, { groupBy: 'status' })).toMatchObject([
        { groupKey: 'draft', groupLabel: 'Draft', totalTonnes: 1000 },
        { groupKey: 'submitted', totalTonnes: 990.2 },
        { groupKey: 'forwarded', totalTonnes: 0 },
        { groupKey: 'approved', totalTonnes: 999.1 },
        { groupKey: 'rejected', totalTonnes: 1000 },
      ]);
    });

    test('groups by client, with a row for surveys that have none', async () => {
      expect(await getReportRows(firm.admin, { groupBy: 'client' })).toMatchObject([
        { groupKey: firm.clientId, groupLabel: 'Delta Grain', surveyCount: 4 },
        { groupKey: null, groupLabel: 'No client', surveyCount: 1 },
      ]);
    });

    test('groups by month, and counts no draft for a broker', async () => {
      expect(await getReportRows(firm.broker, { groupBy: 'month' })).toMatchObject([
        { groupKey: '2027-01', groupLabel: 'Jan 2027', surveyCount: 3 },
        { groupKey: '2027-02', groupLabel: 'Feb 2027', surveyCount: 1 },
      ]);
    });

    test('includes both ends of the date range in a report', async () => {
      const query = { groupBy: 'status', from: '2027-01-31', to: '2027-01-31' };

      expect(await getReportRows(firm.broker, query)).toMatchObject([{ groupKey: 'approved' }]);
    });

    test.each(['surveyor', 'approver'])('refuses reports to the %s', async (accountName) => {
      const response = await firm[accountName].api.get('/reports?groupBy=status');

      expect(getRefusal(response)).toBe('403 forbidden');
    });

    test.each([
      [DORDRECHT, 'Dordrecht, Netherlands'],
      [{ lat: 45, lng: -35 }, null],
    ])('names the position %j as %s', async (position, placeName) => {
      expect((await firm.surveyor.api.get('/geocode').query(position)).body).toEqual({ placeName });
    });

    test("names a survey's position", () => {
      expect(approvedSurvey.placeName).toBe('Dordrecht, Netherlands');
    });

    test("shows an approved survey's cargo on a public page without scripts", async () => {
      const path = approvedSurvey.verificationUrl.replace(server.url, '');

      const { text } = await server.api.get(path).expect(200).expect('Content-Type', /html/);

      expect(text).toContain('999.10');
      expect(text).not.toContain('<script');
    });
  },
  { hasPlaceList: true },
);
