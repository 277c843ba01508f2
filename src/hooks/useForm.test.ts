import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { useForm } from './useForm';

const schema = z.object({ name: z.string().min(1, 'Enter a name.') });

function renderForm(name, onSubmit = jest.fn()) {
  return renderHook(() =>
    useForm({ initialValues: { name }, schema, onSubmit }),
  ).result;
}

it('shows a field error after a submission', async () => {
  const form = renderForm('');

  await act(form.current.submit);

  expect(form.current.bindField('name').error).toBe('Enter a name.');
});

it('submits once on a double tap', async () => {
  const onSubmit = jest.fn();
  const form = renderForm('Maya', onSubmit);

  await act(() => Promise.all([form.current.submit(), form.current.submit()]));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it('explains a failed submission', async () => {
  const form = renderForm(
    'Maya',
    jest.fn().mockRejectedValue({ code: 'server_unreachable', details: {} }),
  );

  await act(form.current.submit);

  expect(form.current.submitError).toMatch(/Check your connection/);
});
