import { PERMISSIONS } from '../constants/permissions';

export const isPermissionSatisfied = (status) => status === 'granted' || status === 'notRequired';

/** The microphone is optional: without it the app records silent video. */
export const hasRequiredPermissions = ({ camera, storage }) =>
  isPermissionSatisfied(camera) && isPermissionSatisfied(storage);

/** Returns the entries of PERMISSIONS that this Android version uses, each with its `status`. */
export const listApplicablePermissions = (statuses) =>
  PERMISSIONS.map((permission) => ({ ...permission, status: statuses[permission.name] })).filter(
    ({ status }) => status !== 'notRequired',
  );
