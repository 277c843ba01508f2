import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import {
  createEnrollment,
  MONDAY_SLOT,
  STUDENT,
  THURSDAY_SLOT,
} from '../../../test/scheduling';
import { EditSlotScreen } from './EditSlotScreen';
import { SlotDetailScreen } from './SlotDetailScreen';
import { SlotsScreen } from './SlotsScreen';
import { StudentEnrollments } from './StudentEnrollments';

const SEAT_COUNTS = { capacity: 4, enrolledCount: 4 };

function StudentScreen() {
  return <StudentEnrollments studentId={STUDENT.id} />;
}

function renderSlotScreen(
  component,
  { profile = createProfile('admin'), routes = {} } = {},
) {
  mockApi({
    'GET /slots': { items: [MONDAY_SLOT, THURSDAY_SLOT] },
    'GET /slots/monday': {
      slot: MONDAY_SLOT,
      enrollments: [{ ...createEnrollment(), student: STUDENT }],
    },
    'GET /students/student-1/enrollments': {
      student: STUDENT,
      items: [createEnrollment()],
    },
    ...routes,
  });
  return renderScreen(component, {
    profile,
    params: { slotId: MONDAY_SLOT.id },
  });
}

it('filters the week by weekday', async () => {
  await renderSlotScreen(SlotsScreen);

  fireEvent.press(await screen.findByRole('radio', { name: 'Thu' }));

  expect(screen.queryByText('Monday')).toBeNull();
  expect(screen.getByText('Thursday')).toBeOnTheScreen();
});

it('gives the desk role no way to change a slot', async () => {
  await renderSlotScreen(SlotDetailScreen, { profile: createProfile('desk') });

  await screen.findByText(STUDENT.name);

  expect(screen.queryAllByRole('button', { name: /Edit|Add|Remove/ })).toEqual(
    [],
  );
});

it('disables changes after the subscription has expired', async () => {
  await renderSlotScreen(SlotDetailScreen, {
    profile: createProfile('admin', { subscriptionStatus: 'canceled' }),
  });

  await screen.findByText(STUDENT.name);

  expect(
    screen.queryAllByRole('button', {
      name: /Edit|Add|Remove/,
      disabled: false,
    }),
  ).toEqual([]);
});

it('names the enrolled count before a slot is removed', async () => {
  await renderSlotScreen(SlotDetailScreen);

  fireEvent.press(await screen.findByLabelText('Remove session'));

  expect(screen.getByText(/1 student will lose their seat/)).toBeOnTheScreen();
});

it('names the counts before a capacity is lowered below the enrolled count', async () => {
  await renderSlotScreen(EditSlotScreen, {
    routes: {
      'PUT /slots/monday': createErrorResponse(
        409,
        'slot_overfilled',
        SEAT_COUNTS,
      ),
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Seats'), '2');
  fireEvent.press(screen.getByLabelText('Save'));

  expect(await screen.findByText(/4 students in 2 seats/)).toBeOnTheScreen();
});

it('overfills a slot after a confirmation that names the count', async () => {
  await renderSlotScreen(StudentScreen, {
    routes: {
      'PUT /students/student-1/enrollments/thursday': ({ allowOverfill }) =>
        allowOverfill
          ? new Response(null, { status: 204 })
          : createErrorResponse(409, 'slot_full', SEAT_COUNTS),
    },
  });
  fireEvent.press(await screen.findByLabelText('Add to a session'));
  fireEvent.press(await screen.findByText('Thursdays'));
  await screen.findByText('Adding Maya makes 5 students in 4 seats.');

  fireEvent.press(screen.getByLabelText('Add anyway'));

  expect(await screen.findByText('Maya is enrolled')).toBeOnTheScreen();
});

it('names the overlapping slot before an enrollment', async () => {
  const readingSlot = { ...MONDAY_SLOT, id: 'reading', subject: 'Reading' };
  await renderSlotScreen(StudentScreen, {
    routes: { 'GET /slots': { items: [MONDAY_SLOT, readingSlot] } },
  });
  fireEvent.press(await screen.findByLabelText('Add to a session'));

  fireEvent.press(await screen.findByText(/^Reading/));

  expect(
    await screen.findByText('At that time, Maya also has:'),
  ).toBeOnTheScreen();
});

it('unenrolls a student after a confirmation', async () => {
  await renderSlotScreen(StudentScreen, {
    routes: {
      'DELETE /students/student-1/enrollments/monday': new Response(null, {
        status: 204,
      }),
    },
  });

  fireEvent.press(
    await screen.findByLabelText(/^Remove Maya Okafor from Mondays/),
  );
  fireEvent.press(screen.getByLabelText('Remove from session'));

  expect(
    await screen.findByText('Maya was removed from the session'),
  ).toBeOnTheScreen();
});
