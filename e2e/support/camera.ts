import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Each test worker has its own. Chromium reads it whenever the camera opens. */
const cameraFile = path.join(tmpdir(), `paperless-camera-${process.pid}.mjpeg`);

/** The camera sees `cameraFile`, and is refused unless a test grants it. */
export const cameraSwitches = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${cameraFile}`,
  '--deny-permission-prompts',
];

export function putBeforeCamera(jpeg: Buffer) {
  writeFileSync(cameraFile, jpeg);
}

process.once('exit', () => rmSync(cameraFile, { force: true }));
