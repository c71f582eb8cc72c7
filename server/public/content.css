.card {
  --card-padding: clamp(16px, 2.5vw, 24px);
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: var(--card-padding);
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.pill,
.banner,
.icon-circle,
.empty-state-icon {
  background: color-mix(in srgb, var(--tone, var(--primary)) 14%, var(--surface));
  color: var(--tone, var(--primary));
}

.pill {
  display: inline-block;
  width: max-content;
  max-width: 12rem;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 500;
}
:not(.actions) > .pill {
  margin-right: 4px;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 12px;
}
.banner.fair {
  background: var(--raised-surface);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--fair) 45%, transparent);
}
.banner .icon {
  margin-top: 1px;
}
.banner div {
  color: var(--text);
}

.icon-circle,
.empty-state-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  font-weight: 500;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 20px;
  padding: 36px 0 28px;
  text-align: center;
}
.empty-state p {
  max-width: 28rem;
  color: var(--muted);
}
.empty-state .actions {
  justify-content: center;
}
.empty-state-icon {
  width: 72px;
  height: 72px;
  box-shadow: 0 0 0 10px color-mix(in srgb, var(--primary) 6%, var(--surface));
}
.empty-state-icon .icon {
  width: 34px;
  height: 34px;
  stroke-width: 1.5;
}

.item-list {
  padding: 0;
  list-style: none;
}
.item-list li {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 12px 0;
}
.item-list li + li {
  border-top: 1px solid var(--border);
}
.item-list li > div {
  flex: 1;
  min-width: 0;
}

.progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--raised-surface);
  appearance: none;
}
.progress::-webkit-progress-bar {
  background: none;
}
.progress::-webkit-progress-value {
  background: var(--good);
}
.progress::-moz-progress-bar {
  background: var(--good);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: 10px;
}
.tile {
  gap: 6px;
  align-items: start;
  color: inherit;
  text-decoration: none;
}
.tile:hover {
  border-color: var(--primary);
}
.tile-label {
  display: flex;
  align-items: center;
  gap: 10px;
  font-weight: 500;
}
.tile-value {
  font-size: 2.125rem;
  font-weight: 300;
  line-height: 1.2;
}
.tile .actions {
  gap: 6px;
}

.details {
  display: grid;
  gap: 4px 24px;
}
.details dt {
  color: var(--muted);
}
.details dd {
  margin-bottom: 10px;
}

.copyable {
  display: flex;
  align-items: center;
  gap: 10px;
}
.copyable code,
.code-block {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--raised-surface);
}
.copyable code {
  user-select: all;
}
.code-block {
  display: block;
  white-space: pre-wrap;
}
small + .pill {
  margin-top: 4px;
}
.topics + .topics {
  margin-top: 6px;
}
.topics code {
  display: block;
  user-select: all;
}

@media (width >= 45rem) {
  .tiles {
    grid-template-columns: repeat(12, 1fr);
  }
  .tile {
    grid-column: span 3;
  }
  .tile:nth-child(-n + 3) {
    grid-column: span 4;
  }
  .details {
    grid-template-columns: 9rem 1fr;
    align-items: baseline;
    row-gap: 12px;
  }
  .details dd {
    margin: 0;
  }
}

@media (width < 45rem) {
  .tile:first-child {
    grid-column: span 2;
  }
}
