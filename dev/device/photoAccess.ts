const STORAGE_KEY = 'thumbstamp.photoAccessDenied';

/** Simulates a denied photo library permission, for both picking and saving. */
export function setPhotoAccessDenied(isDenied: boolean): void {
  sessionStorage.setItem(STORAGE_KEY, String(isDenied));
}

export function isPhotoAccessDenied(): boolean {
  return sessionStorage.getItem(STORAGE_KEY) === 'true';
}
