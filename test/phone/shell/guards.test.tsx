import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { z } from 'zod';
import { AppError } from '@/domain/base/errors';
import { DoubleTapShield, ShieldAfterLoss } from '@/ui/controls/double-tap-shield';
import { useSchemaForm, useSubmit } from '@/ui/forms/form';
import { showError } from '@/ui/overlays/notice';
import { Portal, PortalHost } from '@/ui/overlays/portal';

jest.mock('@/ui/overlays/notice');
beforeEach(() => jest.mocked(showError).mockClear());

describe('submitting a form', () => {
  const schema = z.object({ prefix: z.string().min(1) });

  function openForm(save: () => unknown, prefix = 'TC') {
    const { result } = renderHook(() => {
      const form = useSchemaForm(schema, { prefix });
      return { errors: form.formState.errors, submit: useSubmit(form, save) };
    });
    return result;
  }

  test('a second tap is ignored until the first is done', async () => {
    const save = jest.fn();
    const form = openForm(save);
    await act(() => Promise.all([form.current.submit(), form.current.submit()]));
    expect(save).toHaveBeenCalledTimes(1);
    await act(() => form.current.submit());
    expect(save).toHaveBeenCalledTimes(2);
  });

  test('what the schema refuses is not saved', async () => {
    const save = jest.fn();
    const form = openForm(save, '');
    await act(() => form.current.submit());
    expect(save).not.toHaveBeenCalled();
    expect(form.current.errors.prefix).toBeDefined();
  });

  test('a refusal that names a field is shown beside it', async () => {
    const refusal = new AppError('prefixReserved', { field: 'prefix' });
    const form = openForm(() => Promise.reject(refusal));
    await act(() => form.current.submit());
    expect(form.current.errors.prefix?.message).toBe(refusal.message);
    expect(showError).not.toHaveBeenCalled();
  });

  test.each([
    ['a refusal of a field that the form lacks', new AppError('numberTooLong', { field: 'nextNumber' })],
    ['any other failure', new Error('Broken')],
  ])('%s is shown as a notice, and the owner can try again', async (_, failure) => {
    const save = jest.fn().mockRejectedValueOnce(failure);
    const form = openForm(save);
    await act(() => form.current.submit());
    expect(showError).toHaveBeenCalledWith(failure);
    await act(() => form.current.submit());
    expect(save).toHaveBeenCalledTimes(2);
  });
});

describe('the shield against a double tap', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
  const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));
  const isUp = () => screen.toJSON() !== null;

  test('it outlasts a slow double tap, and is gone before a deliberate one', () => {
    render(<DoubleTapShield />);
    wait(290);
    expect(isUp()).toBe(true);
    wait(110);
    expect(isUp()).toBe(false);
  });

  test('it goes up each time a row is lost, and not when one is added', () => {
    render(<ShieldAfterLoss count={2} />);
    expect(isUp()).toBe(false);
    screen.rerender(<ShieldAfterLoss count={3} />);
    expect(isUp()).toBe(false);
    for (const count of [2, 1]) {
      screen.rerender(<ShieldAfterLoss count={count} />);
      expect(isUp()).toBe(true);
      wait(400);
      expect(isUp()).toBe(false);
    }
  });
});

test('portals lie over the screen in the order they opened, and keep their place as they change', () => {
  const layer = (words?: string) =>
    words && (
      <Portal>
        <Text>{words}</Text>
      </Portal>
    );
  const app = (sheet?: string, question?: string) => (
    <PortalHost>
      {layer(question)}
      {layer(sheet)}
      <Text>screen</Text>
    </PortalHost>
  );
  const bottomToTop = () => screen.getAllByText(/./).map(({ props }) => props.children);

  render(app('sheet'));
  screen.rerender(app('sheet', 'question'));
  screen.rerender(app('changed sheet', 'question'));
  expect(bottomToTop()).toEqual(['screen', 'changed sheet', 'question']);
  screen.rerender(app('changed sheet'));
  expect(bottomToTop()).toEqual(['screen', 'changed sheet']);
});
