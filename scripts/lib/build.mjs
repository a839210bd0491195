import fs from 'node:fs';
import path from 'node:path';
import { fingerprint } from './fingerprint.mjs';
import { ensureInstalled } from './install.mjs';
import { fromRoot } from './paths.mjs';
import { targets } from './targets.mjs';

async function buildIfStale(/** @type {import('./targets.mjs').Target} */ target) {
  const stamp = fromRoot('dist', `.${target.name}.sha256`);
  // Taken before the build, so that a file saved meanwhile makes the result stale.
  const wanted = fingerprint(target.inputs);
  const built = fs.existsSync(target.output) && fs.existsSync(stamp);
  if (built && fs.readFileSync(stamp, 'utf8') === wanted) return;

  console.log(`Building the ${target.name}.`);
  fs.mkdirSync(fromRoot('dist'), { recursive: true });
  // Built aside and then moved, so that a failure leaves the last good build in place.
  const staging = fs.mkdtempSync(fromRoot('dist', '.staging-'));
  try {
    const result = path.join(staging, path.basename(target.output));
    await target.build(result);
    fs.rmSync(stamp, { force: true });
    fs.rmSync(target.output, { recursive: true, force: true });
    fs.renameSync(result, target.output);
    fs.writeFileSync(stamp, wanted);
  } finally {
    fs.rmSync(staging, { recursive: true, force: true });
  }
}

/** Installs and builds whatever is missing or stale. */
export async function ensureBuilt() {
  await ensureInstalled();
  for (const target of targets) await buildIfStale(target);
}
