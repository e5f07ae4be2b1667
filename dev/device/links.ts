import { router } from 'expo-router';

import { isPhotoAccessDenied, setPhotoAccessDenied } from './photoAccess';
import { createElement, showSystemDialog } from './systemDialog';

const POLL_INTERVAL_MS = 50;

export function createReturnUrl(path: string): string {
  return new URL(path, location.origin).href;
}

/** Opens a popup and closes it when it reaches `returnUrl`. Resolves to null if the user closes it first. */
export function openAuthSession(url: string, returnUrl: string): Promise<string | null> {
  return waitForRedirect(openPopup(url), returnUrl);
}

/** Opens a popup, and handles its redirect to the app's origin as a phone handles a deep link. */
export async function openExternalPage(url: string): Promise<void> {
  void waitForRedirect(openPopup(url), createReturnUrl('/')).then((redirectUrl) => {
    if (redirectUrl) router.navigate(redirectUrl.slice(location.origin.length));
  });
}

export function openSettings(): Promise<void> {
  const checkbox = createElement('input', 'margin-right: 8px');
  checkbox.type = 'checkbox';
  checkbox.checked = !isPhotoAccessDenied();
  checkbox.onchange = () => setPhotoAccessDenied(!checkbox.checked);
  return showSystemDialog(
    'System settings',
    createElement('label', '', checkbox, 'Allow access to Photos'),
  );
}

function openPopup(url: string): Window {
  const popup = window.open(url, '_blank', 'popup,width=390,height=700');
  if (!popup) throw new Error(`the browser blocked the popup for ${url}`);
  return popup;
}

function waitForRedirect(popup: Window, urlPrefix: string): Promise<string | null> {
  return new Promise((resolve) => {
    const interval = setInterval(() => {
      const url = readSameOriginUrl(popup);
      const redirectUrl = url?.startsWith(urlPrefix) ? url : null;
      if (!redirectUrl && !popup.closed) return;
      clearInterval(interval);
      popup.close();
      resolve(redirectUrl);
    }, POLL_INTERVAL_MS);
  });
}

function readSameOriginUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    // Reading the location throws while the popup is on another origin.
    return null;
  }
}
