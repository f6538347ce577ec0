import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;
/** `screen`, or the result of `within(element)`. */
type Scope = Pick<typeof screen, 'findByRole' | 'findByLabelText'>;

const PRESSABLE_ROLE = /^(button|radio|tab|checkbox|link|switch)$/;
const WAIT_OPTIONS = { interval: 15 };

/** Waits until exactly one enabled, idle control has `name`, and presses it. */
export async function pressButton(name: Name, scope: Scope = screen): Promise<void> {
  const filter = { name, disabled: false, busy: false };
  await fireEventAsync.press(await scope.findByRole(PRESSABLE_ROLE, filter, WAIT_OPTIONS));
}

/** Focuses the field that has `label`, replaces its text and leaves it. */
export async function typeText(label: Name, text: string, scope: Scope = screen): Promise<void> {
  const field = await scope.findByLabelText(label, {}, WAIT_OPTIONS);
  await fireEventAsync(field, 'focus');
  await fireEventAsync.changeText(field, text);
  await fireEventAsync(field, 'blur');
}

export async function pressMenuItem(name: Name): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}

/** Waits until a fake has recorded a call in `calls`, and returns the first one. */
export async function waitForCall<Call>(calls: Call[]): Promise<Call> {
  await waitFor(() => expect(calls).not.toHaveLength(0), WAIT_OPTIONS);
  return calls[0];
}
