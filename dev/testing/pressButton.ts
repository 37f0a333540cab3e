import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button with the accessible name `name` is enabled, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
