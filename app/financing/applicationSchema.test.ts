import { DELIVERY_ADDRESS } from '@/e2e/factories/orders';

import { APPLICATION_STEPS, applicationSchema, type ApplicationValues } from './applicationSchema';

const VALUES: ApplicationValues = {
  address: DELIVERY_ADDRESS,
  date_of_birth: '04/12/1988',
  employment: 'employed',
  income_cents: '$72,000',
  housing_cents: '0',
  ssn: '123-45-6789',
  hasConsented: true,
};

function listInvalidFields(overrides: Partial<ApplicationValues>) {
  return applicationSchema.safeParse({ ...VALUES, ...overrides }).error?.issues.map(({ path }) => path[0]) ?? [];
}

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));
afterAll(() => jest.useRealTimers());

test('the steps cover each field once', () => {
  expect(APPLICATION_STEPS.flatMap(({ fields }) => fields)).toEqual(Object.keys(applicationSchema.shape));
});

test('converts typed amounts and the SSN', () => {
  expect(applicationSchema.parse(VALUES)).toMatchObject({
    income_cents: 7_200_000,
    housing_cents: 0,
    ssn: '123456789',
  });
});

test.each(['04/12/1988', '4/12/1988', '4-12-1988', '04121988'])('reads the date of birth %p', (text) => {
  expect(applicationSchema.parse({ ...VALUES, date_of_birth: text }).date_of_birth).toBe('1988-04-12');
});

test('accepts an applicant on their 18th birthday', () => {
  expect(listInvalidFields({ date_of_birth: '01/10/2009' })).toEqual([]);
});

test.each<[keyof ApplicationValues, string | boolean]>([
  ['date_of_birth', '01/11/2009'],
  ['date_of_birth', '02/30/1988'],
  ['date_of_birth', '04/12/88'],
  ['employment', ''],
  ['ssn', '6789'],
  ['hasConsented', false],
])('rejects %s=%p', (field, value) => {
  expect(listInvalidFields({ [field]: value })).toEqual([field]);
});
