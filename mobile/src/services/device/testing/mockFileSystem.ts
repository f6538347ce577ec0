import { Directory, File, Paths } from 'expo-file-system';

// Under jest-expo, expo-file-system runs on the in-memory native module that it ships.

let cacheFileCount = 0;

/** Writes a file with a generated name, as expo-print and expo-image-manipulator do. */
export function writeCacheFile(content: string): { uri: string } {
  cacheFileCount += 1;
  const file = new File(Paths.cache, `output-${cacheFileCount}`);
  file.write(content);
  return { uri: file.uri };
}

export function readFileText(uri: string): string {
  return new File(uri).textSync();
}

export function listFileUris(directories = [Paths.cache, Paths.document]): string[] {
  return directories
    .flatMap((directory) => directory.list())
    .flatMap((entry) => (entry instanceof Directory ? listFileUris([entry]) : entry.uri));
}

export function clearFileSystem(): void {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
}
