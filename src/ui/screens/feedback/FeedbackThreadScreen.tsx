export function FeedbackThreadScreen() {
  return null;
}
