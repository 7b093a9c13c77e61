import { DEMO_PASSWORD } from '../demo/demoData';

const POLL_INTERVAL_MS = 50;
const FORM_TIMEOUT_MS = 5_000;

/** React ignores an `input` event after a plain assignment to `value`, so this calls the prototype's setter. */
function typeText(input: HTMLInputElement, text: string): void {
  Reflect.set(HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Fills in and submits the sign-in or unlock form, as a password manager would. The app has no test login. */
export async function submitCredentials(
  phoneDocument: Document,
  email: string,
): Promise<void> {
  const findInput = (autocomplete: string) =>
    phoneDocument.querySelector<HTMLInputElement>(
      `input[autocomplete="${autocomplete}"]`,
    );

  const deadlineMs = Date.now() + FORM_TIMEOUT_MS;
  while (!findInput('current-password') && Date.now() < deadlineMs) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  const emailInput = findInput('email');
  const passwordInput = findInput('current-password');
  if (emailInput) {
    typeText(emailInput, email);
  }
  if (passwordInput) {
    typeText(passwordInput, DEMO_PASSWORD);
    passwordInput.dispatchEvent(
      new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
    );
  }
}
