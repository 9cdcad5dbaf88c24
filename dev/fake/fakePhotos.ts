import { ApiError } from '@guidetally/domain/apiErrors';
import { LIMITS } from '@guidetally/domain/limits';
import { getPhotoUrl, hasJpegSignature } from '@guidetally/domain/photos';
import { idSchema } from '@guidetally/domain/records/fieldSchemas';
import { getRecordKey } from '@guidetally/domain/sync/protocol';
import { parseRequest } from '@guidetally/domain/validation';
import { storeChanges } from './fakeRecords';
import type { FakeAccount } from './fakeState';

function publishRemoteUrl(account: FakeAccount, id: string, remoteUrl: string | null, now: Date) {
  const record = account.rows.get(getRecordKey('photos', id))?.change.record;
  if (record && 'remoteUrl' in record && record.remoteUrl !== remoteUrl) {
    storeChanges(account, [{ table: 'photos', record: { ...record, remoteUrl } }], now);
  }
}

export function savePhoto(account: FakeAccount, photoId: unknown, bytes: ArrayBuffer, now: Date) {
  const id = parseRequest(idSchema, photoId);
  if (bytes.byteLength > LIMITS.photoBytes) throw new ApiError('too_large');
  if (!hasJpegSignature(new Uint8Array(bytes))) throw new ApiError('invalid_photo');
  account.files.set(id, bytes);
  publishRemoteUrl(account, id, getPhotoUrl(id), now);
  return { remoteUrl: getPhotoUrl(id) };
}

/** Answers the uploaded bytes for every size. */
export function readPhoto(account: FakeAccount, id: string): ArrayBuffer {
  const bytes = account.files.get(id);
  if (!bytes) throw new ApiError('not_found');
  return bytes;
}

export function deletePhoto(account: FakeAccount, id: string, now: Date): void {
  account.files.delete(id);
  publishRemoteUrl(account, id, null, now);
}
