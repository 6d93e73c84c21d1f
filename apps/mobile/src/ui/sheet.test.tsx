import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { fakeServer } from '@/testing/fake-server';
import { renderScreens } from '@/testing/render';
import { ConfirmDialog } from './sheet';

test("Android's Back closes a dialog without confirming it", async () => {
  fakeServer({});
  const [onPress, onClose] = [jest.fn(), jest.fn()];
  await renderScreens({
    index: () => (
      <ConfirmDialog title="¿Eliminar?" confirm={{ label: 'Eliminar', onPress }} onClose={onClose} />
    ),
  });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});
