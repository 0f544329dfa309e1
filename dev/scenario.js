import { MEBIBYTE } from '../src/constants/limits';

/** The query parameters are described in docs/development.md. */
export function parseScenario(queryString) {
  const parameters = new URLSearchParams(queryString);
  return {
    permissions: parameters.get('permissions'),
    apiLevel: Number(parameters.get('apiLevel') ?? 33),
    recordingCount: Number(parameters.get('recordingCount') ?? 0),
    freeBytes: Number(parameters.get('freeMegabytes') ?? 11_600) * MEBIBYTE,
    camera: parameters.get('camera'),
    ads: parameters.get('ads') ?? 'offline',
    fault: parameters.get('fault'),
  };
}
