export const scan = {
  title: 'Scan',
  hint: 'Hold a barcode or QR code in the frame',
  typedLabel: 'Or type a code',
  find: 'Find',
  askTitle: 'Use the camera to scan',
  askBody: 'Stockroom needs the camera to read barcodes. The picture never leaves this device.',
  allow: 'Allow camera',
  deniedTitle: 'Camera access is off',
  deniedBody: 'Stockroom needs the camera to read barcodes. Allow it in Settings, or type a code.',
  deniedOnWeb:
    'Stockroom needs a camera to read barcodes. Check that one is connected and allowed in this site’s settings, beside the address bar, or type a code.',
  openSettings: 'Open Settings',
  insecureTitle: 'The camera needs https',
  insecureBody:
    'Browsers offer the camera only on https and localhost addresses. Type a code below.',
  brokenTitle: 'The camera did not start',
  brokenBody: 'Another app may be using it. Try again, or type a code.',
  notInInventory: 'Not in this inventory',
} as const;
