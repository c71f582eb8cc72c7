import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import uuid from 'react-native-uuid';

import type { FileSource } from '~common/api/apiClient';
import type { Attachment } from '~common/api/types';

/** A photo or file on this phone that has not been sent. */
export interface LocalAttachment extends Attachment {
  uri: string;
}

export interface AttachmentFileService {
  /** Returns the multipart value of `attachment`. Rejects when its file no longer exists. */
  createFormPart(attachment: LocalAttachment): Promise<Blob>;
  /** Downloads `source` and opens the share sheet. */
  share(source: FileSource, attachment: Attachment): Promise<void>;
  /** Deletes every picked or downloaded file, and every decoded image. */
  eraseAll(): Promise<void>;
}

const getRootDirectory = () => new Directory(Paths.cache, 'attachments');

/** Returns a path for `name` in a new directory that `eraseAll` deletes. */
export function createAttachmentPath(name: string): File {
  const directory = new Directory(getRootDirectory(), uuid.v4());
  directory.create({ intermediates: true });
  // `name` is chosen by the sender, and must not be read as a path or as part of a URL.
  return new File(directory, name.replace(/^\.+|[/\\:*?"<>|%#[\]^]/g, '_'));
}

export const attachmentFileService: AttachmentFileService = {
  async createFormPart({ uri, name, mimeType }) {
    // XMLHttpRequest reports a missing file as a network error, which no retry would end.
    if (!new File(uri).exists) throw new Error(`attachment.uri does not exist: ${uri}`);
    // React Native's FormData streams a file from this descriptor; the DOM types only know Blob.
    return { uri, name, type: mimeType } as unknown as Blob;
  },

  async share({ uri, headers }, { name, mimeType }) {
    const file = await File.downloadFileAsync(uri, createAttachmentPath(name), { headers });
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async eraseAll() {
    const directory = getRootDirectory();
    if (directory.exists) directory.delete();
    await Image.clearMemoryCache();
  },
};
