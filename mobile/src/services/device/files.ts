import type { Directory, File } from 'expo-file-system';

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Moves `temporaryFile` to `destination`, or deletes it if the move fails. */
export async function moveTemporaryFile(temporaryFile: File, destination: File): Promise<void> {
  try {
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(destination, { overwrite: true });
  } catch (error) {
    deleteIfExists(temporaryFile);
    throw error;
  }
}
