import type { AudioFile, AudioFiles } from '@/services/device/audio-files';

/** Downloads with `fetch` into memory, where there is no expo-file-system. */
export function createMemoryAudioFiles(createUri: (content: Blob) => string): AudioFiles {
  const filesByUid = new Map<string, AudioFile[]>();
  const listOtherFiles = (uid: string, fileName: string): AudioFile[] =>
    (filesByUid.get(uid) ?? []).filter((file) => file.fileName !== fileName);

  return {
    async download(uid, fileName, { url, headers }) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      const content = await response.blob();
      const file = { fileName, uri: createUri(content), sizeBytes: content.size };
      filesByUid.set(uid, [...listOtherFiles(uid, fileName), file]);
    },
    list: async (uid) => filesByUid.get(uid) ?? [],
    delete: async (uid, fileName) => void filesByUid.set(uid, listOtherFiles(uid, fileName)),
    deleteAll: async (uid) => void filesByUid.delete(uid),
  };
}
