import { render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { flushAsyncWork, pressButton } from '../test/actions';
import { createFakeServices } from '../test/fake-services';

it('starts no second set of listeners when it is mounted again', async () => {
  const services = createFakeServices();
  render(<App services={services} />);
  await flushAsyncWork();
  screen.unmount();

  render(<App services={services} />);
  await flushAsyncWork();

  expect(services.network.onChange).toHaveBeenCalledTimes(1);
});

it('starts on a retry after the storage failed to open', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  jest
    .spyOn(services.storage, 'open')
    .mockRejectedValueOnce(new Error('keychain is unavailable'));
  render(<App services={services} />);
  await flushAsyncWork();

  await pressButton('Try again');

  expect(screen.getByText('I’m a parent')).toBeOnTheScreen();
});
