import { useAnnouncement } from '~ui/hooks/useAnnouncement';
import { AppText } from '~ui/presentation/AppText';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <AppText role="alert" aria-live="polite" variant="secondary" color="poor">
      {message}
    </AppText>
  );
}
