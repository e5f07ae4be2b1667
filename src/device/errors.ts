export type PhotoPermission = 'read' | 'add';

/** The user or a device policy denied access to the photo library. */
export class PermissionDeniedError extends Error {
  constructor(readonly permission: PhotoPermission) {
    super(`photo library permission "${permission}" is denied`);
    this.name = 'PermissionDeniedError';
  }
}
