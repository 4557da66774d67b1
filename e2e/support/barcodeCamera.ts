import type {Page} from '@playwright/test';
import bwip from 'bwip-js';
import {runInEveryDocument} from './runInEveryDocument.ts';

const SYMBOLOGIES = {8: 'ean8', 12: 'upca', 13: 'ean13'};

const installCamera = ({picture, failure}) => {
  window.testCamera ??= {image: new Image(), streams: []};
  const {image, streams} = window.testCamera;
  image.src = picture ?? '';
  if (!window.isSecureContext) return;
  navigator.mediaDevices.getUserMedia = async () => {
    if (failure) throw new DOMException('No video', failure);
    const canvas = Object.assign(document.createElement('canvas'), {width: 720, height: 1280});
    const pen = canvas.getContext('2d');
    setInterval(() => {
      pen.fillStyle = '#cfc9bf';
      pen.fillRect(0, 0, canvas.width, canvas.height);
      if (image.naturalWidth === 0) return;
      pen.drawImage(image, (canvas.width - image.width) / 2, (canvas.height - image.height) / 2);
    }, 50);
    streams.push(canvas.captureStream());
    return streams.at(-1);
  };
};

/** Holds a printed EAN-13, UPC-A or EAN-8 (its check digit must be right), or nothing, before the camera. */
export const showBarcode = async (page: Page, code: string | null) => {
  const png =
    code &&
    (await bwip.toBuffer({
      bcid: SYMBOLOGIES[code.length],
      text: code,
      includetext: true,
      scale: 3,
      padding: 14,
      backgroundcolor: 'FFFFFF',
    }));
  const picture = png && `data:image/png;base64,${png.toString('base64')}`;
  await runInEveryDocument(page, installCamera, {picture});
};

export const denyCamera = (page: Page) =>
  runInEveryDocument(page, installCamera, {failure: 'NotAllowedError'});

export const removeCamera = (page: Page) =>
  runInEveryDocument(page, installCamera, {failure: 'NotFoundError'});

export const isCameraOn = (page: Page) =>
  page.evaluate(() => window.testCamera.streams.some(stream => stream.active));
