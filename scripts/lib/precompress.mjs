import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

// Brotli's top qualities, 10 and 11, would add many seconds to every build.
const brotliOptions = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(/** @type {string} */ file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await gzip(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await brotli(bytes, brotliOptions));
}

/** Writes .gz and .br beside each compressible file, so that no request pays for compression. */
export async function precompress(/** @type {string} */ folder) {
  const names = await readdir(folder, { recursive: true });
  const compressible = names.filter((name) => /\.(js|wasm|ttf|css|html)$/.test(name));
  await Promise.all(compressible.map((name) => compress(path.join(folder, name))));
}
