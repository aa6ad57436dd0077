import { screen, userEvent } from '@testing-library/react-native';

import { settleApp } from './advanceTime';

/** Presses the control, then lets its save and its animation finish. */
export async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}
