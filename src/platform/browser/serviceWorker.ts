import { doNothing } from '../../shared/utils/async';

/**
 * Installs the worker that lets the browser build start offline. A new release takes over at once
 * if the guide has not touched the page yet, and otherwise at the next start, so no form is lost.
 */
export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) return;
  let canReload = navigator.serviceWorker.controller !== null;
  for (const eventName of ['pointerdown', 'keydown', 'input']) {
    window.addEventListener(eventName, () => (canReload = false), { capture: true, once: true });
  }
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (canReload) window.location.reload();
  });
  navigator.serviceWorker
    .register('/service-worker.js')
    .then((registration) => registration.update())
    // Without a connection, the installed release keeps running.
    .catch(doNothing);
}
