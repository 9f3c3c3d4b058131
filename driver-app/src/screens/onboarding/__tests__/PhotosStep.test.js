import { screen } from '@testing-library/react-native';

import { renderOnboardingStep } from '../../../../test-support/onboardingFixtures';
import { takePhoto } from '../../../../test-support/onboardingSteps';
import { pressButton } from '../../../../test-support/pressButton';

function renderPhotosStep(cameraPermission = 'granted') {
  return renderOnboardingStep('photos', {
    draft: { photoIds: { selfie: null, document: null } },
    preset: { permissions: { camera: cameraPermission } },
  });
}

test('asks for the document after the selfie', async () => {
  const { user } = await renderPhotosStep();

  await takePhoto(user, 'Tirar selfie');

  expect(screen.getByRole('button', { name: 'Fotografar documento' })).toBeOnTheScreen();
});

test('deletes a photo that is retaken', async () => {
  const { user, device } = await renderPhotosStep();
  await pressButton(user, 'Tirar selfie');
  await pressButton(user, 'Tirar foto');

  await takePhoto(user, 'Tirar outra');

  expect(device.controls.state.photoIds).toHaveLength(1);
});

test('opens the camera once the permission is granted', async () => {
  const { user } = await renderPhotosStep('undetermined');
  await pressButton(user, 'Tirar selfie');

  await pressButton(user, 'Permitir câmera');

  expect(await screen.findByText('Encaixe o rosto na moldura')).toBeOnTheScreen();
});

test('offers Settings when the camera is denied for good', async () => {
  const { user, device } = await renderPhotosStep('blocked');
  await pressButton(user, 'Tirar selfie');

  await pressButton(user, 'Abrir ajustes');

  expect(device.controls.state.settingsOpenCount).toBe(1);
});
