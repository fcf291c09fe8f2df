import { Directory, File, Paths } from 'expo-file-system';

export interface AudioFile {
  fileName: string;
  uri: string;
  sizeBytes: number;
}

export interface DownloadSource {
  url: string;
  headers: Record<string, string>;
}

/** Each user's downloaded recordings. */
export interface AudioFiles {
  /** Creates or replaces `fileName` only once the whole response has arrived. */
  download(uid: string, fileName: string, source: DownloadSource): Promise<void>;
  list(uid: string): Promise<AudioFile[]>;
  delete(uid: string, fileName: string): Promise<void>;
  deleteAll(uid: string): Promise<void>;
}

function getAudioDirectory(uid: string): Directory {
  return new Directory(Paths.document, 'audio', uid);
}

/** Android leaves a partial file after a failed download, so downloads start in this directory. */
function getStagingDirectory(uid: string): Directory {
  return new Directory(Paths.cache, 'partial-audio', uid);
}

async function downloadFile(uid: string, fileName: string, source: DownloadSource): Promise<void> {
  const stagingDirectory = getStagingDirectory(uid);
  const audioDirectory = getAudioDirectory(uid);
  stagingDirectory.create({ intermediates: true, idempotent: true });
  audioDirectory.create({ intermediates: true, idempotent: true });

  const file = new File(stagingDirectory, fileName);
  // A task times out after 60 s without data. `File.downloadFileAsync` does so after 10 s on
  // Android, which a function's cold start can exceed.
  const task = File.createDownloadTask(source.url, file, {
    headers: source.headers,
    // An iOS background session waits days for a lost connection instead of failing.
    sessionType: 'foreground',
  });
  await task.downloadAsync().finally(() => task.release());
  await file.move(new File(audioDirectory, fileName), { overwrite: true });
}

export function createAudioFiles(): AudioFiles {
  /** Concurrent requests for one file share a download, because they share its staging path. */
  const pendingDownloads = new Map<string, Promise<void>>();

  return {
    download(uid, fileName, source) {
      const key = `${uid}/${fileName}`;
      const download =
        pendingDownloads.get(key) ??
        downloadFile(uid, fileName, source).finally(() => pendingDownloads.delete(key));
      pendingDownloads.set(key, download);
      return download;
    },
    async list(uid) {
      const directory = getAudioDirectory(uid);
      if (!directory.exists) return [];
      return directory
        .list()
        .map(({ name, uri, size }) => ({ fileName: name, uri, sizeBytes: size ?? 0 }));
    },
    async delete(uid, fileName) {
      const file = new File(getAudioDirectory(uid), fileName);
      if (file.exists) file.delete();
    },
    async deleteAll(uid) {
      for (const directory of [getAudioDirectory(uid), getStagingDirectory(uid)]) {
        if (directory.exists) directory.delete();
      }
    },
  };
}
