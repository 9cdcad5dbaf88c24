import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Opens the share sheet for a file that `writeContent` fills. The file stays until the next share,
 * because on Android the receiving app reads it after the sheet has closed.
 */
export async function shareNamedFile(
  name: string,
  mimeType: string,
  writeContent: (file: File) => void | Promise<void>,
): Promise<void> {
  const directory = new Directory(Paths.cache, 'outgoing');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name);
  await writeContent(file);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
