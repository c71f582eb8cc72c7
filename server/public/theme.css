:root {
  color-scheme: light dark;
  --gradient-start: #f5f8fd;
  --gradient-end: #e2eaf8;
  --surface: #ffffff;
  --raised-surface: #edf2fa;
  --border: rgb(23 28 46 / 9%);
  --text: #171c2e;
  --muted: #525f85;
  --primary: #06639f;
  --on-primary: #ffffff;
  --heat: #a84300;
  --dry: #6443c2;
  --fan: #066e64;
  --good: #0a6e44;
  --fair: #805800;
  --poor: #b5243a;
  --monospace: ui-monospace, 'SF Mono', Menlo, Consolas, 'DejaVu Sans Mono', monospace;
}

@media (prefers-color-scheme: dark) {
  :root {
    --gradient-start: #141929;
    --gradient-end: #1d2748;
    --surface: #273152;
    --raised-surface: #333f66;
    --border: rgb(255 255 255 / 8%);
    --text: #f4f7fd;
    --muted: #aeb9d6;
    --primary: #45cdfb;
    --on-primary: #0b1b2b;
    --heat: #ff9a57;
    --dry: #c7b0ff;
    --fan: #6fe0d2;
    --good: #5bdfa0;
    --fair: #ffcb57;
    --poor: #ff9aa2;
  }
}

/* A tone class sets --tone, which pills, banners and icon circles tint themselves with. */
.neutral {
  --tone: var(--muted);
}
.good {
  --tone: var(--good);
}
.fair {
  --tone: var(--fair);
}
.poor {
  --tone: var(--poor);
}
.cool {
  --tone: var(--primary);
}
.heat {
  --tone: var(--heat);
}
.dry {
  --tone: var(--dry);
}
.fan {
  --tone: var(--fan);
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  min-height: 100vh;
  background: linear-gradient(var(--gradient-start), var(--gradient-end));
  color: var(--text);
  font:
    0.9375rem/1.5 'Roboto Variable',
    Roboto,
    'Apple SD Gothic Neo',
    'Malgun Gothic',
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  word-break: keep-all;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.25;
  letter-spacing: -0.01em;
}
h2 {
  font-size: 1.1875rem;
  font-weight: 500;
}
strong {
  font-weight: 500;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
code {
  font: 0.8125rem/1.5 var(--monospace);
  word-break: break-all;
}
time {
  white-space: nowrap;
}
a {
  color: var(--primary);
  text-underline-offset: 3px;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
.muted {
  color: var(--muted);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (prefers-reduced-motion: no-preference) {
  a,
  button,
  .choice {
    transition:
      background-color 180ms,
      border-color 180ms,
      filter 180ms;
  }
}
