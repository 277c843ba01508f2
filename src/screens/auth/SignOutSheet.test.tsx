import { act, screen } from '@testing-library/react-native';
import { mockApi, throwNetworkError } from '../../../test/fake-api';
import { createMessage } from '../../../test/messaging';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { messageSubmitted } from '../../redux/slices/pending-messages-slice';
import { SignOutSheet } from './SignOutSheet';

it('warns that signing out deletes an unsent message', async () => {
  mockApi({ 'POST /messages': throwNetworkError });
  const { store } = await renderScreen(
    () => <SignOutSheet onClose={jest.fn()} />,
    { profile: createProfile('guardian') },
  );

  await act(async () => store.dispatch(messageSubmitted(createMessage())));

  expect(screen.getByText(/Signing out deletes it/)).toBeOnTheScreen();
});
