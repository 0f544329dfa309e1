import { callNative, showSystemDialog } from './appProcess';
import { device } from './device';

function createResponse(name) {
  const status = device.permissions[name];
  return {
    status: status === 'blocked' ? 'denied' : status,
    granted: status === 'granted',
    canAskAgain: status !== 'blocked',
  };
}

export const getPermission = (name) =>
  callNative(`get ${name} permission`, () => createResponse(name));

export const requestPermission = (name) =>
  callNative(`request ${name} permission`, async () => {
    const status = device.permissions[name];
    const isBlocked = status === 'blocked' && !device.unblockedPermissions.has(name);
    if (status !== 'granted' && !isBlocked) {
      device.permissions[name] = device.promptAnswers[name] ?? 'granted';
      await showSystemDialog();
    }
    return createResponse(name);
  });
