import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  CHECKED_IN,
  createDay,
  createGuardian,
  createStudent,
  READY,
} from '../../../test/desk';
import { pressText, renderDeskScreen } from '../../../test/desk-screens';
import { createProfile } from '../../../test/profiles';
import * as avatarModule from '../../components/images/Avatar';
import type { StudentSchema } from '../../redux/api/generated-api';
import { DeskScreen } from './DeskScreen';

const MAYA = 'Maya Okafor';
const STUDENTS = ['Zoe Tran', 'Sofía Reyes', MAYA, 'Eli Brandt'].map(name =>
  createStudent(name),
);

function listRowNames(): string[] {
  return screen
    .queryAllByText(/^(Zoe|Sofía|Maya|Eli) \w+$/)
    .map(element => element.props.children);
}

async function searchStudents(query: string) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Search students'), query),
  );
}

describe('list', () => {
  it('shows today’s students by name, then everyone else', async () => {
    await renderDeskScreen(DeskScreen, {
      students: STUDENTS,
      days: [createDay('Zoe Tran'), createDay(MAYA)],
    });

    expect(listRowNames()).toEqual([
      MAYA,
      'Zoe Tran',
      'Eli Brandt',
      'Sofía Reyes',
    ]);
  });

  it('leaves out an inactive student', async () => {
    await renderDeskScreen(DeskScreen, {
      students: [
        createStudent(MAYA),
        createStudent('Zoe Tran', { active: false }),
      ],
    });

    expect(listRowNames()).toEqual([MAYA]);
  });

  it('ignores case and accents in a search', async () => {
    await renderDeskScreen(DeskScreen, { students: STUDENTS });

    await searchStudents('SOFIA');

    expect(listRowNames()).toEqual(['Sofía Reyes']);
  });

  it('offers to add a student whom the search does not find', async () => {
    const { onNavigate } = await renderDeskScreen(DeskScreen);
    await searchStudents('Priscilla');

    await pressText('Add student');

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({
        name: 'AddStudent',
        params: { name: 'Priscilla' },
      }),
    );
  });

  it('opens the quick actions on a long press', async () => {
    await renderDeskScreen(DeskScreen, { days: [createDay(MAYA)] });

    await act(async () => fireEvent(screen.getByText(MAYA), 'longPress'));

    expect(screen.getByText('Mark absent')).toBeOnTheScreen();
  });

  it('tells namesakes apart by grade and guardian', async () => {
    const namesake = createStudent(MAYA, {
      id: 'namesake',
      grade: '5',
      guardians: [createGuardian('Ada Eze')],
    });

    await renderDeskScreen(DeskScreen, {
      students: [createStudent(MAYA), namesake],
    });

    expect(screen.getByText('Grade 3 · Dana Okafor')).toBeOnTheScreen();
    expect(screen.getByText('Grade 5 · Ada Eze')).toBeOnTheScreen();
  });

  it.each([
    ['Peanut allergy', { healthNote: 'Peanut allergy' }],
    ['Pickup restriction', { pickupRestriction: 'Only Dana' }],
  ])('shows “%s” on the row', async (expectedText, safetyFields) => {
    await renderDeskScreen(DeskScreen, {
      students: [createStudent(MAYA, safetyFields)],
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('check-in', () => {
  it('shows as pending while it is queued', async () => {
    await renderDeskScreen(DeskScreen);

    await pressText(MAYA);

    expect(screen.getByText('In at 4:00 · pending')).toBeOnTheScreen();
  });

  it('is confirmed by the sync response, without a refetch', async () => {
    const { requests } = await renderDeskScreen(DeskScreen, { isOnline: true });
    requests.length = 0;

    await pressText(MAYA);

    expect(await screen.findByText('In at 4:00')).toBeOnTheScreen();
    expect(requests).toMatchObject([{ route: 'POST /attendance/events' }]);
  });

  it('can be undone from its toast', async () => {
    await renderDeskScreen(DeskScreen);
    await pressText(MAYA);

    await pressText('Undo');

    expect(screen.getByText('Check in')).toBeOnTheScreen();
  });

  it('reports a storage failure', async () => {
    const { services } = await renderDeskScreen(DeskScreen);
    jest.spyOn(services.storage, 'setItem').mockImplementationOnce(() => {
      throw new Error('disk full');
    });

    await pressText(MAYA);

    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  });

  it('clears the search', async () => {
    await renderDeskScreen(DeskScreen);
    await searchStudents('maya');

    await pressText(MAYA);

    expect(screen.getByLabelText('Search students')).toHaveDisplayValue('');
  });

  it('ignores a double tap on the row that the cleared search reveals', async () => {
    const { listQueuedEvents } = await renderDeskScreen(DeskScreen, {
      students: STUDENTS,
    });
    await searchStudents('maya');

    await pressText(MAYA);
    await pressText('Eli Brandt');

    expect(listQueuedEvents()).toMatchObject([{ studentId: MAYA }]);
  });

  it('leaves the row in place under the Due filter', async () => {
    await renderDeskScreen(DeskScreen, {
      students: STUDENTS,
      days: [createDay('Zoe Tran'), createDay(MAYA)],
    });
    await pressText('Due 2');

    await pressText(MAYA);

    expect(listRowNames()).toEqual([MAYA, 'Zoe Tran']);
  });

  it.each([true, false])(
    're-renders only its own row when isOnline is %s',
    async isOnline => {
      // Each render of a row renders its avatar.
      const renderAvatar = jest.spyOn(avatarModule, 'Avatar');
      await renderDeskScreen(DeskScreen, {
        students: STUDENTS,
        days: STUDENTS.map(({ id }) => createDay(id)),
        isOnline,
      });
      await pressText('Zoe Tran');
      await act(() => jest.advanceTimersByTimeAsync(50));
      renderAvatar.mockClear();

      await pressText(MAYA);
      await act(() => jest.advanceTimersByTimeAsync(50));

      const renderedNames = renderAvatar.mock.calls.map(([{ name }]) => name);
      expect(
        STUDENTS.filter(({ name }) => renderedNames.includes(name)),
      ).toMatchObject([{ name: MAYA }]);
    },
  );
});

describe('check-out', () => {
  async function openCheckOutSheet() {
    const view = await renderDeskScreen(DeskScreen, {
      days: [createDay(MAYA, CHECKED_IN)],
    });
    await pressText(MAYA);
    fireEvent.changeText(
      screen.getByLabelText('Note for the family'),
      'Great reading',
    );
    return view;
  }

  it('queues the note', async () => {
    const { listQueuedEvents } = await openCheckOutSheet();

    await pressText('Ready for pickup');

    expect(listQueuedEvents()).toMatchObject([
      { type: 'check_out', note: 'Great reading' },
    ]);
  });

  it('offers a call when no guardian has accepted an invite', async () => {
    const guardians = [
      createGuardian('Dana Okafor', { inviteStatus: 'pending' }),
    ];
    await renderDeskScreen(DeskScreen, {
      students: [createStudent(MAYA, { guardians })],
      days: [createDay(MAYA, CHECKED_IN)],
    });

    await pressText(MAYA);

    expect(screen.getByLabelText('Call Dana Okafor')).toBeOnTheScreen();
  });

  it('says which namesake it is for', async () => {
    await renderDeskScreen(DeskScreen, {
      students: [
        createStudent(MAYA),
        createStudent(MAYA, { id: 'namesake', grade: '5' }),
      ],
      days: [createDay(MAYA, CHECKED_IN)],
    });

    await pressText('Check out');

    expect(screen.getByText(/^Grade 3 · Dana Okafor · Math/)).toBeOnTheScreen();
  });

  it('adds a common phrase to the note', async () => {
    await openCheckOutSheet();

    await pressText('Has homework');

    expect(screen.getByLabelText('Note for the family')).toHaveDisplayValue(
      'Great reading. Has homework',
    );
  });

  it('hands over in the same sheet and keeps the note', async () => {
    const { listQueuedEvents } = await openCheckOutSheet();

    await pressText('Parent is here: hand over now');
    await pressText('Dana Okafor');
    await pressText('Confirm pickup');

    expect(listQueuedEvents()).toMatchObject([
      { type: 'pick_up', note: 'Great reading' },
    ]);
  });
});

describe('pickup', () => {
  async function openPickupSheet(studentFields: Partial<StudentSchema> = {}) {
    const view = await renderDeskScreen(DeskScreen, {
      students: [createStudent(MAYA, studentFields)],
      days: [createDay(MAYA, READY)],
    });
    await pressText(MAYA);
    return view;
  }

  it('cannot be confirmed until a collector is chosen', async () => {
    await openPickupSheet();

    expect(screen.getByLabelText('Confirm pickup')).toBeDisabled();
  });

  it.each([
    ['Dana Okafor', { type: 'guardian', name: 'Dana Okafor' }],
    ['Ruth Okafor', { type: 'contact', name: 'Ruth Okafor' }],
    ['Leaving alone', { type: 'alone' }],
  ])('records the collector “%s”', async (optionText, collector) => {
    const { listQueuedEvents } = await openPickupSheet({
      mayLeaveAlone: true,
      pickupContacts: [
        { id: 'ruth', name: 'Ruth Okafor', relation: null, phone: null },
      ],
    });

    await pressText(optionText);
    await pressText('Confirm pickup');

    expect(listQueuedEvents()).toMatchObject([{ type: 'pick_up', collector }]);
  });

  it('records someone else by name', async () => {
    const { listQueuedEvents } = await openPickupSheet();

    await pressText('Someone else');
    fireEvent.changeText(screen.getByLabelText('Their full name'), 'Sam Lee');
    await pressText('Confirm pickup');

    expect(listQueuedEvents()).toMatchObject([
      { collector: { type: 'other', name: 'Sam Lee' } },
    ]);
  });

  it('does not offer leaving alone without permission', async () => {
    await openPickupSheet();

    expect(screen.queryByText('Leaving alone')).not.toBeOnTheScreen();
  });

  it('requires a restriction to be acknowledged', async () => {
    await openPickupSheet({ pickupRestriction: 'Only Dana may take Maya.' });
    await pressText('Dana Okafor');
    expect(screen.getByLabelText('Confirm pickup')).toBeDisabled();

    await pressText('Got it');

    expect(screen.getByLabelText('Confirm pickup')).toBeEnabled();
  });
});

describe('after the trial', () => {
  const createExpiredProfile = () =>
    createProfile('desk', { trialEndsAt: '2027-01-01T05:00:00Z' });

  it('disables check-in', async () => {
    const { listQueuedEvents } = await renderDeskScreen(DeskScreen, {
      profile: createExpiredProfile(),
    });

    await pressText(MAYA);

    expect(listQueuedEvents()).toEqual([]);
  });

  it('still checks out a student who is here', async () => {
    const { listQueuedEvents } = await renderDeskScreen(DeskScreen, {
      profile: createExpiredProfile(),
      days: [createDay(MAYA, CHECKED_IN)],
    });

    await pressText(MAYA);
    await pressText('Ready for pickup');

    expect(listQueuedEvents()).toMatchObject([{ type: 'check_out' }]);
  });
});
