import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { flushAsyncWork } from '../../test/actions';
import { mockApi } from '../../test/fake-api';
import { createProfile } from '../../test/profiles';
import { renderScreen } from '../../test/render';
import { LockableWindow } from '../components/layout/LockableWindow';
import { BottomSheet } from '../components/modals/BottomSheet';
import { appLocked, sessionActivated } from '../redux/slices/auth-slice';
import { notificationTapped } from '../redux/slices/notifications-slice';
import { useNotificationNavigation } from './useNotificationNavigation';

const CHILD_DETAIL = expect.objectContaining({
  name: 'ChildDetail',
  params: { studentId: 'student-1' },
});

function createTap({ userId = 'user-1', centerId = 'center-1' } = {}) {
  return notificationTapped({
    userId,
    category: 'pickup',
    payload: { centerId, target: 'student', targetId: 'student-1' },
  });
}

function NavigationProbe() {
  useNotificationNavigation();
  return null;
}

async function dispatchActions(...actions) {
  mockApi({
    'PUT /profile/center': createProfile('guardian', { id: 'center-2' }),
  });
  const result = await renderScreen(NavigationProbe, {
    profile: createProfile('guardian'),
  });
  for (const action of actions) {
    await act(async () => result.store.dispatch(action));
    await flushAsyncWork();
  }
  return result;
}

it('opens nothing while the app is locked', async () => {
  const { onNavigate } = await dispatchActions(appLocked(), createTap());

  expect(onNavigate).not.toHaveBeenCalled();
});

it('opens the target after unlock', async () => {
  const { onNavigate } = await dispatchActions(
    appLocked(),
    createTap(),
    sessionActivated({ token: 'test-token' }),
  );

  expect(onNavigate).toHaveBeenCalledWith(CHILD_DETAIL);
});

it('switches to the center of the notification', async () => {
  const { store } = await dispatchActions(createTap({ centerId: 'center-2' }));

  expect(store.getState().profile.membership.center.id).toBe('center-2');
});

it('ignores a notification of a previous user', async () => {
  const { onNavigate } = await dispatchActions(createTap({ userId: 'user-2' }));

  expect(onNavigate).not.toHaveBeenCalled();
});

describe('with a sheet open', () => {
  function SheetScreen() {
    const [isSheetOpen, setIsSheetOpen] = useState(true);
    return (
      <LockableWindow>
        <NavigationProbe />
        {isSheetOpen && (
          <BottomSheet title="Note" onClose={() => setIsSheetOpen(false)} />
        )}
      </LockableWindow>
    );
  }

  async function tapNotification() {
    mockApi({});
    const { store, onNavigate } = await renderScreen(SheetScreen, {
      profile: createProfile('guardian'),
    });
    await act(async () => store.dispatch(createTap()));
    return onNavigate;
  }

  it('opens nothing', async () => {
    expect(await tapNotification()).not.toHaveBeenCalled();
  });

  it('opens the target after the sheet closes', async () => {
    const onNavigate = await tapNotification();

    fireEvent.press(screen.getByLabelText('Close'));

    expect(onNavigate).toHaveBeenCalledWith(CHILD_DETAIL);
  });
});
