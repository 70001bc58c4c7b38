import { parseConfig } from '../src/config';

const VARIABLES = {
  DATABASE_URL: 'postgres://localhost/bargemark',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'surveys@example.com',
  PUBLIC_URL: 'https://surveys.example.com/',
};

test('applies the defaults and removes the trailing slash of PUBLIC_URL', () => {
  const config = parseConfig({ ...VARIABLES, PORT: '' });

  expect(config).toMatchObject({
    port: 3000,
    trustProxy: false,
    publicUrl: 'https://surveys.example.com',
  });
});

test.each(Object.keys(VARIABLES))('names %s among the missing variables', (name) => {
  expect(() => parseConfig({})).toThrow(`${name} is not set`);
});

test.each([
  ['JWT_SECRET', 'too-short'],
  ['SMTP_URL', 'user:secret@mail.example.com'],
  ['PUBLIC_URL', 'surveys.example.com'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'nginx'],
])('names an invalid %s without printing its value', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...VARIABLES, [name]: value });

  expect(parseInvalidConfig).toThrow(name);
  expect(parseInvalidConfig).not.toThrow(value);
});

test.each([
  ['true', true],
  ['2', 2],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('converts TRUST_PROXY %s to the type that Express expects', (text, expected) => {
  const config = parseConfig({ ...VARIABLES, TRUST_PROXY: text });

  expect(config.trustProxy).toBe(expected);
});
