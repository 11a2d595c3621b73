import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { TestApp } from './launch-test-app';
import type { TestAccount } from './test-server';

type Name = string | RegExp;

/** Returns the last match, which is on the topmost screen. */
export async function findControl(name: Name, role: Name = /button|tab|radio|switch|link/) {
  const controls = await screen.findAllByRole(role, { name });
  return controls.reduce((_earlierControl, control) => control);
}

export function getText(element: { children: unknown[] }): string {
  return element.children.filter((child) => typeof child === 'string').join('');
}

export async function pressControl(name: Name): Promise<void> {
  await fireEvent.press(await findControl(name));
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Long-presses an item and picks `actionName` from its action sheet. */
export async function chooseItemAction(itemName: Name, actionName: string): Promise<void> {
  await fireEvent(await findControl(itemName), 'longPress');
  await findControl('Play next');
  await pressControl(actionName);
}

/** Does what a screen reader user does in place of a swipe or a drag. */
export async function performAccessibilityAction(name: Name, actionName: string, role?: Name): Promise<void> {
  await fireEvent(await findControl(name, role), 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function pressDialogButton({ adapters }: TestApp, label: string): Promise<void> {
  await waitFor(() => expect(adapters.systemUi.openDialog).not.toBeNull());
  await act(() => adapters.systemUi.openDialog?.pressButton(label));
}

export async function submitAddServerForm({ url, userName, password }: TestAccount): Promise<void> {
  await typeText('Server address', url);
  await typeText('User name', userName);
  await typeText('Password', password);
  await pressControl('Sign in');
}

export async function waitForPlayingTitle({ adapters }: TestApp, title: string): Promise<void> {
  await waitFor(() => expect(adapters.audioEngine.getPlayingTitle()).toBe(title));
}

export async function setWindowSize(width: number, height: number): Promise<void> {
  const metrics = { width, height, scale: 2, fontScale: 1 };
  await act(() => Dimensions.set({ window: metrics, screen: metrics }));
}
