import { screen } from '@testing-library/react-native';
import { pressLabel } from '../../../../test/actions';
import { mockApi } from '../../../../test/fake-api';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import { CALLER, TEAMMATE } from '../../../../test/team';
import { AvailabilityScreen } from './AvailabilityScreen';

describe('AvailabilityScreen', () => {
  const morning = { weekday: 1, start: '09:00', end: '12:00' };

  async function renderAvailability() {
    const replaceAvailability = jest.fn(() => ({ items: [] }));
    mockApi({
      'GET /availability': {
        items: [CALLER, TEAMMATE].map(({ staffId }) => ({
          id: staffId,
          staffId,
          ...morning,
        })),
      },
      'PUT /me/availability': replaceAvailability,
    });
    await renderScreen(AvailabilityScreen, { profile: createProfile('admin') });
    await screen.findByText('Mon');
    return replaceAvailability;
  }

  it('adds a second range to a day', async () => {
    const replaceAvailability = await renderAvailability();

    await pressLabel('Add hours on Monday');
    await pressLabel('Done');
    await pressLabel('Save');

    expect(replaceAvailability).toHaveBeenCalledWith({
      items: [morning, { weekday: 1, start: '15:00', end: '19:00' }],
    });
  });

  it('removes a range', async () => {
    const replaceAvailability = await renderAvailability();

    await pressLabel(/^Monday, 9:00/);
    await pressLabel('Remove these hours');
    await pressLabel('Save');

    expect(replaceAvailability).toHaveBeenCalledWith({ items: [] });
  });
});
