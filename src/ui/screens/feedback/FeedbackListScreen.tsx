export function FeedbackListScreen() {
  return null;
}
