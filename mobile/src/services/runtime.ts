import { createConnectivityStore } from '../stores/connectivityStore';
import type { Services } from './services';
import { openAuthService } from './session/authService';

/** Starts everything in the app that is not a component. Rejects if storage cannot be read. */
export async function startRuntime(services: Services) {
  const { deviceEvents, printer } = services;
  const connectivityStore = createConnectivityStore();

  const removeConnectivityListener = deviceEvents.addConnectivityListener((isConnected) =>
    connectivityStore.setState({ isConnected })
  );
  const auth = await openAuthService(services, connectivityStore).catch((error: unknown) => {
    removeConnectivityListener();
    throw error;
  });

  function resumeBackgroundWork(): void {
    auth.authStore.getState().session?.resumeBackgroundWork();
  }

  connectivityStore.subscribe((state, previousState) => {
    if (state.isConnected && !previousState.isConnected) resumeBackgroundWork();
  });
  const removeForegroundListener = deviceEvents.addForegroundListener(resumeBackgroundWork);

  // Other apps have finished reading the previous launch's PDFs. The next launch retries a failure.
  printer.deletePdfs().catch(() => undefined);

  async function stopRuntime(): Promise<void> {
    removeConnectivityListener();
    removeForegroundListener();
    await auth.authStore.getState().session?.closeSession();
  }

  return { services, connectivityStore, auth, stopRuntime };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
