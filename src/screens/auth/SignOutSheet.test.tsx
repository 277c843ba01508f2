import { act, screen } from '@testing-library/react-native';
import { mockApi, throwNetworkError } from '../../../test/fake-api';
import { createMessage } from '../../../test/messaging';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { submitMessage } from '../../redux/thunks/message-thunks';
import { SignOutSheet } from './SignOutSheet';

it('warns that signing out deletes an unsent message', async () => {
  mockApi({ 'POST /messages': throwNetworkError });
  const { store } = await renderScreen(
    () => <SignOutSheet onClose={jest.fn()} />,
    { profile: createProfile('guardian') },
  );

  await act(async () => store.dispatch(submitMessage(createMessage())));

  expect(screen.getByText(/Signing out deletes it/)).toBeOnTheScreen();
});
