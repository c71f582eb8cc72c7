export function ComposeFeedbackScreen() {
  return null;
}
