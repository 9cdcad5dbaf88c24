import type { Reader, Transaction } from './database';

export async function findDeviceId(reader: Reader): Promise<string | undefined> {
  const [device] = await reader.selectRows<{ id: string }>('SELECT id FROM device');
  return device?.id;
}

/** A new device id also invalidates the sync cursor, which is tied to it. */
export async function replaceDeviceId(transaction: Transaction, deviceId: string): Promise<void> {
  await transaction.modifyRows('device', 'DELETE FROM device');
  await transaction.modifyRows('device', 'INSERT INTO device (id) VALUES (?)', [deviceId]);
}
