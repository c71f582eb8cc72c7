.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--raised-surface);
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
}
.button:hover {
  border-color: var(--muted);
}
.button:active {
  filter: brightness(0.9);
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.danger {
  background: color-mix(in srgb, var(--poor) 14%, var(--surface));
  color: var(--poor);
}

.form {
  display: flex;
  flex-direction: column;
  gap: 20px;
}
.field {
  min-width: 0;
  padding: 0;
  border: 0;
}
.field > :is(label, legend) {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  font-weight: 500;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(11rem, 1fr));
  gap: 20px 16px;
}
.field-messages p {
  margin-top: 6px;
  font-size: 0.8125rem;
}
.field-error {
  color: var(--poor);
  font-weight: 500;
}

:is(.field, .search) > :is(input, select, textarea),
.choice {
  min-height: 44px;
  padding: 9px 14px;
  border: 1px solid color-mix(in srgb, var(--muted) 72%, var(--surface));
  border-radius: 12px;
  background: var(--gradient-start);
}

/* iOS zooms in on a focused control whose text is smaller than 16 px. */
:is(.field, .search) > :is(input, select, textarea) {
  width: 100%;
  min-width: 0;
  font-size: 1rem;
}
.field > textarea {
  display: block;
  font-family: var(--monospace);
  white-space: pre;
  resize: vertical;
  tab-size: 12;
}
.field > :is(input, select, textarea)[aria-invalid],
.choice:has([aria-invalid]) {
  border-color: var(--poor);
  outline-color: var(--poor);
}
.field > select {
  padding-right: 40px;
  background-image: url('chevron.svg');
  background-position: right 12px center;
  background-size: 20px;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}
:is(.field, .search) > :is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
textarea::placeholder {
  font-style: italic;
}
::placeholder {
  color: var(--muted);
}

::file-selector-button {
  margin-right: 12px;
  padding: 6px 14px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--raised-surface);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  max-height: 20rem;
  overflow-y: auto;
}
.choice {
  display: flex;
  align-items: center;
  gap: 8px;
  cursor: pointer;
}
.choice input {
  flex: none;
  width: 16px;
  height: 16px;
  accent-color: var(--primary);
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: color-mix(in srgb, var(--primary) 14%, var(--surface));
}

/* The schedule form needs its list of spaces only when it does not cover the whole site. */
.form:has([name='scope'][value='site']:checked) .space-choices {
  display: none;
}
