import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

let prepared = false;

/** Left alone, the decoder would fetch its WebAssembly from a CDN. */
export async function prepareDecoder(): Promise<void> {
  if (prepared) return;
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  // A failed load is cached, and would fail every later try.
  purgeZXingModule();
  await prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(readerWasm).uri },
    fireImmediately: true,
  });
  prepared = true;
}
