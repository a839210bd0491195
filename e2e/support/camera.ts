import { writeFile } from 'node:fs/promises';
import { toBuffer as drawBarcode } from 'bwip-js/node';
import { blankFilm, filmOf } from './film';

/** bwip-js's names for the symbologies. */
export type Symbology = 'ean13' | 'ean8' | 'upca' | 'upce' | 'code128' | 'gs1-128' | 'qrcode';

/** What the browser's camera sees. A change shows at once, also in a stream that is playing. */
export interface Camera {
  showBarcode(symbology: Symbology, text: string): Promise<void>;
  showPhoto(file: string): Promise<void>;
  showNothing(): Promise<void>;
}

/** Creates the feed file, and gives the Chromium flags that play it as the camera. */
export async function prepareFeed(file: string): Promise<string[]> {
  await writeFile(file, blankFilm());
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`];
}

export function createCamera(file: string): Camera {
  // Chromium keeps the file open and reads each frame when it is due, so the film is overwritten
  // in place: a new file would go unseen, and a truncated one would end the stream.
  const play = (film: Buffer) => writeFile(file, film, { flag: 'r+' });
  return {
    async showBarcode(bcid, text) {
      const label = await drawBarcode({
        bcid,
        text,
        scale: 3,
        padding: 15,
        backgroundcolor: 'FFFFFF',
      });
      await play(await filmOf(label));
    },
    showPhoto: async (photo) => play(await filmOf(photo)),
    showNothing: () => play(blankFilm()),
  };
}
