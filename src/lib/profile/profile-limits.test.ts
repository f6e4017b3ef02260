import { findOverlongFields } from './profile-limits';
import { EMPTY_WORK_PROFILE } from './work-profile';

it.each([
  { name: '1,000 characters of duties', fields: { duties: 'a'.repeat(1_000) }, expected: [] },
  { name: '1,000 emoji of duties', fields: { duties: '📦'.repeat(1_000) }, expected: [] },
  { name: 'a trailing line break', fields: { duties: `${'a'.repeat(1_000)}\n` }, expected: [] },
  { name: '1,001 characters', fields: { duties: 'a'.repeat(1_001) }, expected: ['duties'] },
  { name: 'a role of 121 characters', fields: { role: 'a'.repeat(121) }, expected: ['role'] },
])('returns $expected for $name', ({ fields, expected }) => {
  expect(findOverlongFields({ ...EMPTY_WORK_PROFILE, ...fields })).toEqual(expected);
});
