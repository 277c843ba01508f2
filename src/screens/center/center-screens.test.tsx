import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { createScheduleRequest } from '../../../test/scheduling';
import { CenterSettingsScreen } from './CenterSettingsScreen';
import { MoreScreen } from './MoreScreen';

describe('More', () => {
  function renderMore(role) {
    mockApi({
      'GET /center/overview': {
        studentCount: 42,
        slotCount: 14,
        staffMemberCount: 5,
      },
      'GET /schedule-requests/pending': {
        items: [{ request: createScheduleRequest(), availableSeatCount: 1 }],
      },
    });
    return renderScreen(MoreScreen, { profile: createProfile(role) });
  }

  it.each([
    ['admin', ['Students & Families', 'Attendance report', 'My settings']],
    ['desk', ['Students & Families', 'My settings']],
    ['tutor', ['My settings']],
  ])('lists only what the %s role may open', async (role, expectedTitles) => {
    await renderMore(role);

    const titles = screen.getAllByText(
      /^(Students & Families|Attendance report|My settings)$/,
    );

    expect(titles.map(title => title.props.children)).toEqual(expectedTitles);
  });

  it('counts the pending requests', async () => {
    await renderMore('desk');

    expect(await screen.findByText('1 new')).toBeOnTheScreen();
  });

  it('opens the screen of a pressed row', async () => {
    const { onNavigate } = await renderMore('admin');

    fireEvent.press(screen.getByText('Sessions'));

    expect(onNavigate.mock.lastCall[0].name).toBe('Slots');
  });
});

describe('Center settings', () => {
  async function renderSettings({ response = {}, center = {} } = {}) {
    const putCenter = jest.fn(() => response);
    mockApi({ 'PUT /center': putCenter });
    await renderScreen(CenterSettingsScreen, {
      profile: createProfile('admin', center),
    });
    return putCenter;
  }

  function submitWithPhone(phone: string) {
    fireEvent.changeText(screen.getByLabelText('Front desk phone'), phone);
    fireEvent.press(screen.getByLabelText('Save'));
  }

  it.each([
    ['415 555 0199', '+14155550199'],
    ['', null],
  ])('saves the phone "%s" as %s', async (text, expectedPhone) => {
    const putCenter = await renderSettings();

    submitWithPhone(text);

    await screen.findByText('Center settings saved');
    expect(putCenter.mock.lastCall[0].phone).toBe(expectedPhone);
  });

  it('refuses an incomplete phone', async () => {
    const putCenter = await renderSettings();

    submitWithPhone('415');

    expect(
      await screen.findByText('That number doesn’t look complete.'),
    ).toBeOnTheScreen();
    expect(putCenter).not.toHaveBeenCalled();
  });

  it('keeps the input after a refusal', async () => {
    await renderSettings({
      response: createErrorResponse(409, 'timezone_change_blocked'),
    });

    submitWithPhone('415 555 0199');

    await screen.findByText(/It’s a different day in that time zone/);
    expect(screen.getByDisplayValue('(415) 555-0199')).toBeOnTheScreen();
  });

  it('disables saving after the subscription has expired', async () => {
    await renderSettings({ center: { subscriptionStatus: 'canceled' } });

    expect(screen.getByLabelText('Save')).toBeDisabled();
  });
});
