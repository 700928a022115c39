import type { ApiClient } from '../../api/api-client';
import type { ProfileStore } from '../profile-store';
import type { RecordStore } from '../records/record-store';
import type { Vault } from '../vault';

export interface SyncParts {
  api: ApiClient;
  vault: Vault;
  records: RecordStore;
  profile: ProfileStore;
  writerId: string;
}
