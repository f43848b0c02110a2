import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import QRCode from 'qrcode';
import { REPOSITORY_DIRECTORY } from '../../../dev/paths';
import { LAUNCH_OPTIONS } from './browserConfig';

const FRAME_SIZE = 640;
const MODULE_SIZE = 7;
const QUIET_ZONE_MODULE_COUNT = 3;
const LUMA = { ink: 16, label: 235, fabric: 52 };

/** Returns the luma of a pixel in a frame that shows a QR label on dark fabric. */
function getPixelLuma(modules: QRCode.BitMatrix, pixelIndex: number): number {
  const getModuleIndex = (position: number): number =>
    Math.floor((position - FRAME_SIZE / 2) / MODULE_SIZE + modules.size / 2);
  const row = getModuleIndex(Math.floor(pixelIndex / FRAME_SIZE));
  const column = getModuleIndex(pixelIndex % FRAME_SIZE);
  const edgeDistance = Math.min(row, column, modules.size - 1 - row, modules.size - 1 - column);

  if (edgeDistance < -QUIET_ZONE_MODULE_COUNT) return LUMA.fabric;
  return edgeDistance >= 0 && modules.get(row, column) ? LUMA.ink : LUMA.label;
}

/** Returns launch options under which Chromium's camera shows a QR label of `code`. */
export function createCameraLaunchOptions(code: string): LaunchOptions {
  const { modules } = QRCode.create(code);
  const videoPath = path.join(REPOSITORY_DIRECTORY, '.output/camera', `${process.pid}.y4m`);
  const header = Buffer.from(`YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 C420jpeg\nFRAME\n`);
  const luma = Uint8Array.from({ length: FRAME_SIZE ** 2 }, (_value, index) =>
    getPixelLuma(modules, index),
  );
  const grayChroma = Buffer.alloc(luma.length / 2, 128);
  mkdirSync(path.dirname(videoPath), { recursive: true });
  writeFileSync(videoPath, Buffer.concat([header, luma, grayChroma]));

  const cameraArguments = [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
  return { ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, ...cameraArguments] };
}
