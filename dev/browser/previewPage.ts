import type { PreviewStack } from './previewStack';

// The first request builds the bundle.
const BUNDLE_TIMEOUT_MS = 600_000;

type Name = string | RegExp;

/** Opens the preview with its own storage, like a separate phone. */
export async function openPreviewPage({ browser, backend, previewUrl }: PreviewStack) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  // Disconnects Fast Refresh, so that editing a file does not reload the page.
  await page.routeWebSocket(/.*/, () => undefined);
  await page.goto(previewUrl, { timeout: BUNDLE_TIMEOUT_MS });

  function pressButton(name: Name): Promise<void> {
    return page.getByRole('button', { name, exact: true }).last().click();
  }

  function selectOption(name: Name): Promise<void> {
    return page.getByRole('radio', { name, exact: true }).click();
  }

  function openTab(name: string): Promise<void> {
    return page.getByRole('tab', { name }).click();
  }

  function fillField(name: string, text: string): Promise<void> {
    return page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  function waitForText(text: Name): Promise<void> {
    return page.getByText(text).last().waitFor();
  }

  async function signIn(email: string): Promise<void> {
    await fillField('Email', email);
    await pressButton('Send code');
    await fillField('Code', await backend.waitForSignInCode(email));
    await pressButton('Sign in');
  }

  return {
    page,
    consoleErrors,
    pressButton,
    selectOption,
    openTab,
    fillField,
    waitForText,
    signIn,
  };
}

export type PreviewPage = Awaited<ReturnType<typeof openPreviewPage>>;
