import { act, render, renderHook, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { phone } from '@test/fakes/phone';
import { CameraPreview, useCameraAccess, type CameraHandle } from './camera';

test('asks on first use', async () => {
  const { result } = renderHook(useCameraAccess);
  expect(result.current.state).toBe('asking');
  await waitFor(() => expect(result.current.state).toBe('granted'));
  expect(phone.cameraPrompts).toBe(1);
});

test('after a refusal, opens the settings and notices the change on return', async () => {
  phone.allowsCamera = false;
  const { result } = renderHook(useCameraAccess);
  await waitFor(() => expect(result.current.state).toBe('denied'));
  result.current.openSettings?.();
  expect(phone.settingsOpened).toBe(1);
  await act(async () => phone.returnToApp());
  expect(result.current.state).toBe('denied');
  phone.cameraPermission = 'granted';
  await act(async () => phone.returnToApp());
  expect(result.current.state).toBe('granted');
});

test('prompts again only when told to', async () => {
  phone.allowsCamera = false;
  const { result } = renderHook(useCameraAccess);
  await waitFor(() => expect(result.current.state).toBe('denied'));
  Object.assign(phone, { cameraPermission: 'undetermined', allowsCamera: true });
  await act(async () => phone.returnToApp());
  expect(phone.cameraPrompts).toBe(1);
  await act(async () => result.current.ask());
  expect(result.current.state).toBe('granted');
});

function renderPreview() {
  phone.cameraPermission = 'granted';
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<CameraPreview {...props} />);
  return props;
}

test('takes a silent photo', async () => {
  const { ref, onReady } = renderPreview();
  expect(onReady).toHaveBeenCalled();
  expect(await ref.current?.takePhoto()).toMatch(/^file:\/\//);
  expect(phone.shutterSounds).toBe(0);
});

test('reports a camera that cannot start', async () => {
  phone.cameraBroken = true;
  const { ref, onError } = renderPreview();
  expect(onError).toHaveBeenCalledWith(new Error('Camera could not be started'));
  await expect(ref.current?.takePhoto()).rejects.toMatchObject({ code: 'imageUnreadable' });
});
