import { fireEvent, screen } from '@testing-library/react-native';
import { createTestEnvironment, renderApp } from '../../testing/renderApp';

test('shows the weekly stone after the catalog is downloaded', async () => {
  const { device } = await createTestEnvironment();
  await renderApp(device);

  fireEvent.press(await screen.findByText('Download catalog'));

  expect(await screen.findByText('Stone of the week')).toBeOnTheScreen();
});
