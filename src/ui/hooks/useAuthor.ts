import { useTranslation } from 'react-i18next';

import type { Message } from '~common/api/types';
import { selectMe } from '~features/Site/siteSelectors';

import { useAppSelector } from './useAppSelector';

export type Author = Pick<Message, 'authorId' | 'authorName'>;

/** Returns who wrote a thread or message, as seen by the signed-in user. */
export function useAuthor({ authorId, authorName }: Author) {
  const { t } = useTranslation();
  const isOwn = useAppSelector(state => selectMe(state)?.id === authorId);
  if (authorId === 'ai')
    return { type: 'assistant', name: t('feedback.thread.assistant') } as const;
  if (isOwn) return { type: 'own', name: t('feedback.you') } as const;
  return { type: 'other', name: authorName ?? t('feedback.deletedUser') } as const;
}
