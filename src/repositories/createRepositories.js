import { createCapabilityRepository } from './capabilityRepository';
import { createDeletionRepository } from './deletionRepository';
import { createJsonStorage } from './jsonStorage';
import { createPendingRepository } from './pendingRepository';
import { createPermissionRepository } from './permissionRepository';
import { createRecordingRepository } from './recordingRepository';
import { createSettingsRepository } from './settingsRepository';
import { createShareRepository } from './shareRepository';
import { createThumbnailRepository } from './thumbnailRepository';

export function createRepositories(services) {
  const jsonStorage = createJsonStorage(services.keyValueStorage);
  const recordingRepository = createRecordingRepository({ ...services, jsonStorage });
  const deletionRepository = createDeletionRepository({ ...services, recordingRepository });
  return {
    recordingRepository,
    deletionRepository,
    capabilityRepository: createCapabilityRepository(services),
    pendingRepository: createPendingRepository({
      ...services,
      recordingRepository,
      deletionRepository,
    }),
    permissionRepository: createPermissionRepository(services),
    settingsRepository: createSettingsRepository({ jsonStorage }),
    shareRepository: createShareRepository(services),
    thumbnailRepository: createThumbnailRepository({ ...services, recordingRepository }),
  };
}
