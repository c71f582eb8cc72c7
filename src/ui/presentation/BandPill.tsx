import { useTranslation } from 'react-i18next';

import { BAND_APPEARANCES } from './appearances';
import { Pill } from './Pill';

export function BandPill({ band }: { band: keyof typeof BAND_APPEARANCES }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.bands.${band}`)} {...BAND_APPEARANCES[band]} />;
}
