import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const MAX_ENLARGEMENT = 2;

/** A hand is never still, and a code that is unreadable in one frame is often read in the next. */
const poses = [
  { scale: 1, degrees: 0 },
  { scale: 0.92, degrees: 1.5 },
  { scale: 0.85, degrees: -1.5 },
  { scale: 0.96, degrees: -3 },
  { scale: 0.78, degrees: 3 },
];

/** Repeats the edge pixels outwards. White padding upsets the decoder's threshold. */
async function padTo(picture: Buffer, width: number, height: number): Promise<Buffer> {
  const size = await sharp(picture).metadata();
  const [left, top] = [(width - size.width) >> 1, (height - size.height) >> 1];
  const [right, bottom] = [width - size.width - left, height - size.height - top];
  return sharp(picture).extend({ left, top, right, bottom, extendWith: 'copy' }).toBuffer();
}

async function brightnessPlane(picture: Buffer, pose: (typeof poses)[number]): Promise<Buffer> {
  const { width, height } = await sharp(picture).metadata();
  const scale = Math.min(WIDTH / width, HEIGHT / height, MAX_ENLARGEMENT) * pose.scale;
  const scaled = await sharp(picture)
    .resize(Math.round(width * scale))
    .toBuffer();
  // The margin keeps the empty corners that turning leaves out of the frame.
  const padded = await padTo(scaled, WIDTH + 80, HEIGHT + 80);
  const turned = await sharp(padded).rotate(pose.degrees).toBuffer({ resolveWithObject: true });
  const [left, top] = [(turned.info.width - WIDTH) >> 1, (turned.info.height - HEIGHT) >> 1];
  return sharp(turned.data)
    .extract({ left, top, width: WIDTH, height: HEIGHT })
    .greyscale()
    .raw()
    .toBuffer();
}

/** Every film has the same length in bytes, so one can overwrite another while it plays. */
function toY4m(planes: Buffer[]): Buffer {
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\n`);
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const frames = planes.flatMap((plane) => [Buffer.from('FRAME\n'), plane, noColour]);
  return Buffer.concat([header, ...frames]);
}

/** A .y4m film of a picture (a file or its bytes), as a hand-held camera would see it. */
export async function filmOf(source: string | Buffer): Promise<Buffer> {
  const picture = await sharp(source)
    .autoOrient()
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
  return toY4m(await Promise.all(poses.map((pose) => brightnessPlane(picture, pose))));
}

export function blankFilm(): Buffer {
  return toY4m(poses.map(() => Buffer.alloc(WIDTH * HEIGHT, 128)));
}
