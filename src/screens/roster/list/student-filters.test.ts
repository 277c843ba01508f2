import { createGuardian, createStudent } from '../../../../test/roster';
import {
  buildSearchIndex,
  filterStudents,
  getFamilyInviteState,
  searchStudents,
} from './student-filters';

const isla = createStudent({
  guardians: [
    createGuardian({ inviteStatus: 'accepted' }),
    createGuardian({ id: 'guardian-2' }),
  ],
});
const sofia = createStudent({
  name: 'Sofía Reyes',
  guardians: [
    createGuardian({
      name: 'Marisol Vega',
      phone: '+442079460958',
      email: null,
      inviteStatus: 'pending',
    }),
  ],
});
const inactiveStudent = createStudent({ active: false });

it.each(['sofia', 'REYES sof', 'marisol', '020 7946-0958', '+44 20', '0958'])(
  'finds a student by "%s"',
  query => {
    expect(searchStudents(buildSearchIndex([isla, sofia]), query)).toEqual([
      sofia,
    ]);
  },
);

it.each([
  ['notInvited', [isla]],
  ['accepted', [isla]],
  ['pending', [sofia]],
  ['notSent', [sofia]],
  ['revoked', []],
  ['inactive', [inactiveStudent]],
])('filters by %s', (filter, expectedStudents) => {
  expect(filterStudents([isla, sofia, inactiveStudent], filter)).toEqual(
    expectedStudents,
  );
});

it('flags a family in which one guardian is still uninvited', () => {
  expect(getFamilyInviteState(isla)).toBe('notInvited');
});
