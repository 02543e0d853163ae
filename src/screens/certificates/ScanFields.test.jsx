import {screen} from '@testing-library/react-native';
import {fillFields, pressControl, renderApp} from '../../../test/renderApp';

async function openCertificateForm() {
  await pressControl('More', 'tab');
  await pressControl(/Certificates/);
  await pressControl('New certificate');
}

test('pasted text fills the form on a device without text recognition', async () => {
  const {deviceServices} = await renderApp({role: 'manager'});
  deviceServices.textRecognition = null;
  await openCertificateForm();

  await pressControl('Paste its text');
  await fillFields({'Certificate text': '注册证编号：国械注准20233130482'});
  await pressControl('Fill in the form');

  expect(
    await screen.findByDisplayValue('国械注准20233130482'),
  ).toBeOnTheScreen();
});

test('a scan whose recognition fails still opens in the viewer', async () => {
  const {deviceServices} = await renderApp({role: 'manager'});
  const file = {
    uri: 'file:///scan.jpg',
    name: 'scan.jpg',
    mimeType: 'image/jpeg',
  };
  deviceServices.camera.takePhoto.mockResolvedValue({status: 'ok', file});
  deviceServices.textRecognition.recognizeText.mockRejectedValue(
    new Error('model is not loaded'),
  );
  await openCertificateForm();

  await pressControl('Scan certificate');
  await screen.findByText('No number or dates could be read');
  await pressControl('Page 1 of 1');

  expect(
    await screen.findByRole('button', {name: 'Zoom in'}),
  ).toBeOnTheScreen();
});
