// The adapter's contract, over a fake of expo-file-system and expo-document-picker.
import { BackupFiles } from '../../src/services/device/backupFiles';
import { shelf } from '../fakes/expoFiles';

const write = async (name) => BackupFiles.write(await BackupFiles.pickFolder(), name, ['{"é"', ':1}']);

test('writes a whole file in the chosen folder, and removes it, even twice', async () => {
  const uri = await write('a.json');
  expect([shelf.names(), shelf.lastText()]).toEqual([['a.json'], '{"é":1}']);
  await BackupFiles.remove(uri);
  await BackupFiles.remove(uri);
  expect(shelf.names()).toEqual([]);
});

test('leaves no half-written file', async () => {
  shelf.isFull = true;
  await expect(write('a.json')).rejects.toThrow('No space left');
  expect(shelf.names()).toEqual([]);
});

test('tells whether a folder is still there', async () => {
  const folder = await BackupFiles.pickFolder();
  expect(await BackupFiles.hasFolder(folder)).toBe(true);
  shelf.hasFolder = false;
  expect(await BackupFiles.hasFolder(folder)).toBe(false);
});

test('reads the chosen file, keeps it, and leaves no copy of it', async () => {
  shelf.offer('été');
  expect(await BackupFiles.pickFile(async ({ size, readText }) => [size, await readText()])).toEqual([
    5,
    'été',
  ]);
  await expect(BackupFiles.pickFile(() => Promise.reject(new Error('refused')))).rejects.toThrow('refused');
  expect(shelf.names()).toEqual(['renamed.txt']);
});

test('gives null when a picker is cancelled', async () => {
  shelf.cancels = true;
  expect([await BackupFiles.pickFolder(), await BackupFiles.pickFile(jest.fn())]).toEqual([null, null]);
});
