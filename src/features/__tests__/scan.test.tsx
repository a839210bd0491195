import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { camera } from '@/testing/jest/camera';

import { signInWithGarage } from '../testing/account';
import { launch, moveAppTo, setUpPhone } from '../testing/phone';
import { expectField, expectScreen, expectTotals, fill, showCamera, tap } from '../testing/user';

const UPC_A = '036000291452';
const UNKNOWN = '4006381333931';

setUpPhone();
beforeEach(async () => {
  const garage = await signInWithGarage();
  await garage.addItem({ name: 'Tissues', quantity: '2', barcode: UPC_A });
  launch(`/inventory/${garage.id}`);
  await expectTotals({ Items: '1' });
});

test('an unknown code needs two reads, and opens a form with only the barcode', async () => {
  await tap('Scan');
  await showCamera('5901234123457');
  await showCamera(UNKNOWN);
  expect(screen.queryByLabelText('Barcode')).toBeNull();

  await showCamera(UNKNOWN);
  await expectField('Barcode', UNKNOWN);
  await expectField('Name', '');
  await expectField('Unit price', '');
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();

  await fill({ Name: 'Pen' });
  await tap('Save');
  await expectTotals({ Items: '2' });
  await tap('Scan');
  await showCamera(UNKNOWN);
  await expectScreen('Pen');
});

test.each([UPC_A, `0${UPC_A}`])('the known code %s opens its item at once', async (code) => {
  await tap('Scan');
  await showCamera(code);
  await expectScreen('Tissues');
});

test('a typed code reaches the form unaltered', async () => {
  const code = 'https://example.com/a%20b?c=1&d=50%25#e';
  await tap('Scan');
  await fill({ 'Or type a code': code });
  await tap('Find');
  await expectField('Barcode', code);
});

test('the camera starts only after "Allow camera"', async () => {
  camera.access = 'unasked';
  await tap('Scan');
  await screen.findByText('Use the camera to scan');
  expect(screen.queryByTestId('camera')).toBeNull();

  await tap('Allow camera');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a refusal offers Settings, and the camera starts on the way back', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Object.assign(camera, { access: 'unasked', answer: 'blocked' });
  await tap('Scan');
  await tap('Allow camera');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  await moveAppTo('background');
  camera.access = 'allowed';
  await moveAppTo('active');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});
