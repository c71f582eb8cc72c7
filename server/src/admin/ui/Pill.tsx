export type Tone = 'neutral' | 'good' | 'fair' | 'poor' | 'cool' | 'heat' | 'dry' | 'fan';

export function Pill({ tone, label }: { tone: Tone; label: string }) {
  return <span class={`pill ${tone}`}>{label}</span>;
}
