export { DeviceContext, useDevice } from './context';
export { PermissionDeniedError, type PhotoPermission } from './errors';
export type * from './types';
