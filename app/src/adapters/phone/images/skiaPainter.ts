import {
  FilterMode,
  FontWeight,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkParagraph,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';
import { SaveFormat } from 'expo-image-manipulator';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import type { Drawing, MeasureText, PathLayer, PictureLayer, TextLayer } from '../../../domain/drawing';
import { UnreadableMediaError } from '../../../domain/errors';
import { fileAt } from '../files/locations';
import { mayBeTransparent, transcode } from './systemCodec';

type Lettering = Parameters<MeasureText>[0];

const NEVER_WRAPS = 1e6;

const paintingThread = createWorkletRuntime({ name: 'painting' });

/** Records the drawing here, which is quick, and turns it into pixels on another thread. */
export async function paintJpeg(drawing: Drawing, quality: number): Promise<Uint8Array<ArrayBuffer>> {
  const picture = await record(drawing);
  const surface = Skia.Surface.Make(drawing.width, drawing.height);
  try {
    if (!surface) throw new Error(`Skia gave no ${drawing.width}x${drawing.height} surface`);
    const percent = Math.round(quality * 100);
    const jpeg = await runOnRuntimeAsync(paintingThread, rasterise, picture, surface, percent);
    if (!jpeg) throw new Error('Skia could not encode the drawing');
    return new Uint8Array(jpeg);
  } finally {
    picture.dispose();
    surface?.dispose();
  }
}

export function measureText(lettering: Lettering): number {
  const paragraph = layOut(lettering, 'black');
  // Unlike the longest line, this counts spaces at the end.
  const width = paragraph.getMaxIntrinsicWidth();
  paragraph.dispose();
  return width;
}

/** Null if the encoder fails, though Skia's types do not say so. */
function rasterise(picture: SkPicture, surface: SkSurface, qualityPercent: number): Uint8Array | null {
  'worklet';
  surface.getCanvas().drawPicture(picture);
  const pixels = surface.makeImageSnapshot();
  const jpeg = pixels.encodeToBytes(ImageFormat.JPEG, qualityPercent);
  pixels.dispose();
  return jpeg;
}

async function record({ width, height, layers }: Drawing): Promise<SkPicture> {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, width, height));
  canvas.drawColor(Skia.Color('white'));
  for (const layer of layers) {
    if (layer.kind === 'picture') await drawPhoto(canvas, layer);
    else if (layer.kind === 'path') drawPath(canvas, layer);
    else drawText(canvas, layer);
  }
  return recorder.finishRecordingAsPicture();
}

/** Skia cannot read HEIC or shrink a photo as it decodes, so the system decodes each one first. */
async function drawPhoto(canvas: SkCanvas, { path, width, height, transform }: PictureLayer) {
  const [a, b, c, d, e, f] = transform;
  const longSide = Math.ceil(Math.max(width * Math.hypot(a, b), height * Math.hypot(c, d)));
  const format = mayBeTransparent(path) ? SaveFormat.PNG : SaveFormat.JPEG;
  const { bytes } = await transcode(fileAt(path).uri, longSide, { format, compress: 1 });
  const encoded = Skia.Data.fromBytes(bytes);
  const photo = Skia.Image.MakeImageFromEncoded(encoded);
  encoded.dispose();
  if (!photo) throw new UnreadableMediaError();

  const whole = Skia.XYWHRect(0, 0, photo.width(), photo.height());
  canvas.save();
  canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
  canvas.drawImageRectOptions(
    photo,
    whole,
    Skia.XYWHRect(0, 0, width, height),
    FilterMode.Linear,
    MipmapMode.None,
  );
  canvas.restore();
  photo.dispose();
}

function drawPath(canvas: SkCanvas, { d, color, strokeWidth }: PathLayer) {
  const path = Skia.Path.MakeFromSVGString(d);
  if (!path) throw new Error(`Not an SVG path: ${d}`);
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (strokeWidth !== null) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  canvas.drawPath(path, paint);
}

function drawText(canvas: SkCanvas, layer: TextLayer) {
  const paragraph = layOut(layer, layer.color);
  paragraph.paint(canvas, layer.x, layer.y - (paragraph.getLineMetrics()[0]?.baseline ?? 0));
  paragraph.dispose();
}

/** A paragraph, unlike Skia's plain text, shapes every script and finds a system font for each character. */
function layOut({ text, size, bold }: Lettering, color: string): SkParagraph {
  const fontStyle = { weight: bold ? FontWeight.Bold : FontWeight.Normal };
  const paragraph = Skia.ParagraphBuilder.Make()
    .pushStyle({ color: Skia.Color(color), fontSize: size, fontStyle })
    .addText(text)
    .build();
  paragraph.layout(NEVER_WRAPS);
  return paragraph;
}
