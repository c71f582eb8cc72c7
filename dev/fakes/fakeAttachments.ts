import type { FileSource } from '~common/api/apiClient';
import type { Attachment } from '~common/api/types';
import type { LocalAttachment } from '~common/services/attachmentFileService';
import type { AttachmentSource } from '~common/services/pickerService';

import { createLocalAttachment } from '../feedbackFactories';

export function createFakePicker() {
  const fake = {
    /** What the user picks; null cancels. */
    result: createLocalAttachment() as LocalAttachment | null,
    pendingPhoto: null as LocalAttachment | null,
    openedSources: [] as AttachmentSource[],
    async pickAttachment(source: AttachmentSource) {
      fake.openedSources.push(source);
      return fake.result;
    },
    recoverPhoto: async () => fake.pendingPhoto,
  };
  return fake;
}

export function createFakeAttachmentFiles() {
  const fake = {
    sharedFiles: [] as (FileSource & Attachment)[],
    eraseCount: 0,
    createFormPart: async ({ uri, mimeType }: LocalAttachment) =>
      new Blob([uri], { type: mimeType }),
    async share(source: FileSource, attachment: Attachment) {
      fake.sharedFiles.push({ ...source, ...attachment });
    },
    async eraseAll() {
      fake.eraseCount += 1;
    },
  };
  return fake;
}
