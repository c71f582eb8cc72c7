import type { AttachmentFileService } from '~common/services/attachmentFileService';
import type { PickerService } from '~common/services/pickerService';

import { drawSamplePhoto } from './drawSamplePhoto';

const SAMPLE_CSV = 'time,tempC\n13:00,25.8\n14:00,26.4\n15:00,27.1\n';

async function fetchBlob(uri: string, headers?: Record<string, string>) {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} answered with status ${response.status}`);
  return response.blob();
}

/** Picks a drawn photo or a small CSV file at once. Both are data URLs, which survive a reload. */
export const browserPicker: PickerService = {
  async pickAttachment(source) {
    const isFile = source === 'file';
    const uri = isFile
      ? `data:text/csv,${encodeURIComponent(SAMPLE_CSV)}`
      : await drawSamplePhoto();
    const { size, type } = await fetchBlob(uri);
    return {
      uri,
      kind: isFile ? 'file' : 'photo',
      name: isFile ? 'desk-thermometer.csv' : 'photo.jpg',
      mimeType: type,
      sizeBytes: size,
    };
  },
  recoverPhoto: async () => null,
};

/** A download takes the role of the share sheet. */
export const browserAttachmentFiles: AttachmentFileService = {
  createFormPart: async ({ uri, name, mimeType }) =>
    new File([await fetchBlob(uri)], name, { type: mimeType }),
  async share({ uri, headers }, { name }) {
    const href = URL.createObjectURL(await fetchBlob(uri, headers));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  eraseAll: async () => undefined,
};
