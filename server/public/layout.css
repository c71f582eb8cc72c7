.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: inherit;
  line-height: 1.2;
  text-decoration: none;
}
.brand img {
  border-radius: 9px;
  box-shadow: 0 0 0 1px var(--border);
}
.brand strong {
  font-size: 1.0625rem;
  font-weight: 700;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 1;
}
.skip-link:not(:focus) {
  translate: 0 -200%;
}

.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 10px 16px;
  border-bottom: 1px solid var(--border);
}

.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  flex-direction: column;
  gap: 8px;
  width: 16rem;
  height: 100%;
  padding: 16px 12px 8px;
  overflow-y: auto;
  border: 0;
  border-right: 1px solid var(--border);
  background: var(--gradient-start);
  color: inherit;
}
.sidebar:popover-open {
  display: flex;
}
/* A tap that dismisses the menu must not also press what lies under it. */
.sidebar:popover-open + .page {
  pointer-events: none;
}
.sidebar::backdrop {
  background: rgb(0 0 0 / 55%);
}
.sidebar .brand {
  padding: 0 8px 6px;
}

.site-switch {
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  text-decoration: none;
}
.site-switch:hover {
  border-color: var(--primary);
}

.nav-group + .nav-group {
  padding-top: 8px;
  border-top: 1px solid var(--border);
}
.nav-footer {
  margin-top: auto;
}
.nav-footer small {
  padding: 4px 12px;
}

.nav-link {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--muted);
  font-weight: 500;
  text-decoration: none;
}
.nav-link:hover {
  background: var(--border);
  color: var(--text);
}
.nav-link[aria-current] {
  background: color-mix(in srgb, var(--primary) 14%, var(--surface));
  color: var(--primary);
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 76rem;
  padding: 20px 16px 48px;
}
.page.narrow {
  max-width: 46rem;
}

.page-header,
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px 24px;
}
.card-header {
  align-items: start;
}
.page-header > :first-child,
.card-header > :first-child {
  flex: 1 1 14rem;
}
.page-header p {
  margin-top: 4px;
}

.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  margin: -12px 0 -4px -6px;
  font-weight: 500;
  text-decoration: none;
}

.centered-page {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 20px;
  max-width: 28rem;
  min-height: 100vh;
  margin: auto;
  padding: 24px 16px;
}
.centered-page > :is(.brand, .nav-link) {
  align-self: center;
  width: auto;
}
.centered-page .card {
  padding-block: 28px;
}
.centered-page h1 {
  margin-bottom: 6px;
}
.centered-page .actions > * {
  display: flex;
  flex: auto;
}
.centered-page .button {
  flex: auto;
}

@media (width >= 60rem) {
  .top-bar {
    display: none;
  }
  .sidebar {
    display: flex;
  }
  .page {
    margin-left: 16rem;
    padding: 36px 40px 64px;
  }
}

@media (width >= 60rem) and (pointer: fine) {
  .nav-link {
    min-height: 36px;
  }
}
