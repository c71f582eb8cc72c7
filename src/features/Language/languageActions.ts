import { createAction } from '@reduxjs/toolkit';

import type { Language } from '~common/translations/i18n';

export const languageSelected = createAction<Language>('language/selected');
