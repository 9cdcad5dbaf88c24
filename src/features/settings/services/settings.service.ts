import { SETTINGS_ID } from '@guidetally/domain/records/schemas';
import type { SettingsFields } from '@guidetally/domain/records/types';
import { findLiveRecord } from '../../../shared/database/record.repository';
import { saveFormEdit, writeRecords } from '../../../shared/database/recordWriter';
import { UserFacingError } from '../../../shared/format/describeFailure';
import type { Account } from '../../../shared/session/account';

export async function saveSettings(
  account: Account,
  changes: Partial<SettingsFields>,
): Promise<void> {
  const original = account.settings.getState();
  await writeRecords(account, async (writer) => {
    // Settings merge whole, so a device that has never seen them would send its defaults over them.
    if (
      account.sync.status.getState().lastSyncAt === null &&
      !(await findLiveRecord(writer, 'settings', SETTINGS_ID))
    ) {
      throw new UserFacingError(
        'Settings can be changed once this device has synced for the first time.',
      );
    }
    await saveFormEdit(writer, 'settings', {
      id: SETTINGS_ID,
      original,
      edited: { ...original, ...changes },
    });
  });
}
