import { Image, type ImageContentFit } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { motion } from '~common/theme/tokens';
import { useReducedMotion } from '~ui/hooks/useReducedMotion';
import { useServices } from '~ui/hooks/useServices';

interface RemotePhotoProps {
  path: string;
  contentFit: ImageContentFit;
  onLoad?: () => void;
  onError: () => void;
}

/** Fills its parent with a photo that needs the session's token. */
export function RemotePhoto({ path, ...imageProps }: RemotePhotoProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const isMotionReduced = useReducedMotion();
  const source = useMemo(() => api.getFileSource(path), [api, path]);

  return (
    <Image
      accessibilityLabel={t('feedback.attachment.attachedPhoto')}
      source={source}
      // A disk cache would keep the photo after sign-out.
      cachePolicy="memory"
      // Zooming needs the full resolution.
      allowDownscaling={imageProps.contentFit === 'cover'}
      transition={isMotionReduced ? 0 : motion.fastMs}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
