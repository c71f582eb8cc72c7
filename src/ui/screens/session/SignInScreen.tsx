import { selectSignIn } from '~features/Session/signInSlice';
import { CodeStep } from '~ui/components/session/CodeStep';
import { EmailStep } from '~ui/components/session/EmailStep';
import { useAppSelector } from '~ui/hooks/useAppSelector';

export function SignInScreen() {
  const { step, sentCodeCount } = useAppSelector(selectSignIn);
  // Each new code starts with an empty field and a new resend countdown.
  return step === 'email' ? <EmailStep /> : <CodeStep key={sentCodeCount} />;
}
