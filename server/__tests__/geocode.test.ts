import { loadGeocoder } from '../src/geocode/geocoder';

import { getRefusal } from './support/apiClient';
import { buildSave, createFirm, createSurvey, pushCommand } from './support/firm';
import { setUpServer } from './support/testServer';

const server = setUpServer({ geocoder: loadGeocoder() });

let firm;
beforeAll(async () => {
  firm = await createFirm(server);
});

test.each([
  [51.45, 6.74, 'Duisburg, Germany'],
  [30.02, -90.83, 'Convent, United States'],
  [30, -40, null],
])('names %d, %d as %s', async (lat, lng, placeName) => {
  const { body } = await firm.surveyor.api.get('/geocode').query({ lat, lng }).expect(200);

  expect(body).toEqual({ placeName });
});

test.each(['lat=91&lng=0', 'lat=&lng=', 'lat=north&lng=6', 'lat=1', 'lat=1&lat=2&lng=3'])(
  'refuses the query %s',
  async (query) => {
    const response = await firm.surveyor.api.get(`/geocode?${query}`);

    expect(getRefusal(response)).toBe('400 invalid_request');
  },
);

test('names the position of a saved survey', async () => {
  const survey = await createSurvey(firm, 'draft', { lat: 51.45, lng: 6.74 });

  expect(survey).toMatchObject({ placeName: 'Duisburg, Germany', version: 1 });
});

test('names the position again when it changes', async () => {
  const draft = await createSurvey(firm, 'draft', { lat: 51.45, lng: 6.74 });

  const survey = await pushCommand(
    firm.surveyor,
    buildSave(firm, { lat: 30.02, lng: -90.83 }, draft),
  );

  expect(survey.placeName).toBe('Convent, United States');
});
