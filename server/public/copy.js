/* global document, navigator, setTimeout */

const CONFIRMATION_DURATION_MS = 2000;

// The buttons are hidden in the markup, because they do nothing without this script.
for (const button of document.querySelectorAll('[data-copy-text]')) {
  const label = button.querySelector('span');
  const idleLabel = label.textContent;
  button.hidden = false;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copyText);
    label.textContent = button.dataset.copiedLabel;
    setTimeout(() => (label.textContent = idleLabel), CONFIRMATION_DURATION_MS);
  });
}
