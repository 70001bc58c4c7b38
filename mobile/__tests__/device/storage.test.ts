import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { secureStorage } from '../../core/device/expo/secureStorage';
import { sqliteDriver } from '../../core/device/expo/sqliteDriver';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

describe('secureStorage', () => {
  test('stores an item that a locked phone can read', async () => {
    await secureStorage.setItem('session', 'tokens');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'tokens', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('does not report an unreadable item as absent', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(secureStorage.getItem('session')).rejects.toThrow('not allowed');
  });
});

describe('sqliteDriver', () => {
  test('opens a connection of its own', async () => {
    await sqliteDriver.openConnection('member.db');

    expect(openDatabaseAsync).toHaveBeenLastCalledWith('member.db', { useNewConnection: true });
  });

  test('selects rows with bound parameters', async () => {
    openDatabaseAsync.mockResolvedValue({ getAllAsync: async (_, [value]) => [{ value }] });
    const connection = await sqliteDriver.openConnection('member.db');

    const rows = await connection.selectRows('SELECT ? AS value', [1.52]);

    expect(rows).toEqual([{ value: 1.52 }]);
  });

  test('removes the write-ahead log and closes a database before deleting it', async () => {
    const calls = [];
    openDatabaseAsync.mockResolvedValue({
      execAsync: async (sql) => calls.push(sql),
      closeAsync: async () => calls.push('close'),
    });
    deleteDatabaseAsync.mockImplementation(async (fileName) => calls.push(`delete ${fileName}`));

    await sqliteDriver.deleteDatabase('member.db');

    expect(calls).toEqual(['PRAGMA journal_mode = DELETE', 'close', 'delete member.db']);
  });

  test('rejects when a statement fails', async () => {
    openDatabaseAsync.mockResolvedValue({
      runAsync: () => Promise.reject(new Error('disk is full')),
    });
    const connection = await sqliteDriver.openConnection('member.db');

    await expect(connection.runStatement('DELETE FROM outbox')).rejects.toThrow('disk is full');
  });
});
