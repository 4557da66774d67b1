import {
  BarcodeFormat,
  BinaryBitmap,
  DecodeHintType,
  HTMLCanvasElementLuminanceSource,
  HybridBinarizer,
  MultiFormatOneDReader,
} from '@zxing/library';

const hints = new Map([
  [
    DecodeHintType.POSSIBLE_FORMATS,
    [BarcodeFormat.EAN_13, BarcodeFormat.UPC_A, BarcodeFormat.EAN_8],
  ],
]);
const reader = new MultiFormatOneDReader(hints);
const canvas = document.createElement('canvas');

export const readBarcode = (video: HTMLVideoElement): string | null => {
  if (video.readyState < video.HAVE_CURRENT_DATA) return null;
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d', {willReadFrequently: true})?.drawImage(video, 0, 0);
  const frame = new BinaryBitmap(new HybridBinarizer(new HTMLCanvasElementLuminanceSource(canvas)));
  try {
    return reader.decode(frame, hints).getText();
  } catch {
    // The reader throws for every frame that shows no code.
    return null;
  }
};
