import { screen } from '@testing-library/react-native';
import { mockApi } from '../../../../test/fake-api';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import { CALLER, createTeamPost, TEAMMATE } from '../../../../test/team';
import { TeamBoardScreen } from './TeamBoardScreen';

describe('TeamBoardScreen', () => {
  it.each([
    ['tutor', 1],
    ['admin', 2],
  ] as const)(
    'lets the %s delete %i of two posts',
    async (role, expectedCount) => {
      mockApi({
        'GET /team-posts': {
          items: [CALLER, TEAMMATE].map(createTeamPost),
          nextCursor: null,
        },
      });

      await renderScreen(TeamBoardScreen, { profile: createProfile(role) });

      expect(await screen.findAllByText('Delete')).toHaveLength(expectedCount);
    },
  );
});
