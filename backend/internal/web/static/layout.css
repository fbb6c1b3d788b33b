/* The page frames: a centred panel for public pages, a sidebar for signed-in ones. */
.brand {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  font-size: 1.25rem;
  font-weight: 600;
}
.brand img {
  width: 2.75rem;
  height: 2.75rem;
  border-radius: 50%;
}

.public {
  display: grid;
  min-height: 100dvh;
  padding: 1.5rem 1rem;
  place-items: center;
  background: var(--gradient);
}
.public-panel {
  width: min(100%, 27rem);
  min-width: 0;
}
.public .brand {
  flex-direction: column;
  gap: 0.5rem;
  margin-bottom: 1.5rem;
  color: var(--on-button);
  font-size: 1.75rem;
  font-weight: 700;
}
.public .brand img {
  width: 4.5rem;
  height: 4.5rem;
  box-shadow: 0 0 0 4px rgb(255 255 255 / 35%);
}
.public h1 {
  font-size: 1.375rem;
}
.public .store-links .button {
  flex: 1 1 auto;
}

.skip-link {
  position: fixed;
  z-index: 1;
  top: 0.5rem;
  left: 0.5rem;
}

.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0.5rem 1rem;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
.top-bar .icon {
  width: 1.75rem;
  height: 1.75rem;
  color: var(--text);
}
.top-bar img {
  width: 2.25rem;
  height: 2.25rem;
}

/* The sidebar is a popover on narrow screens, so it opens and closes without a script. */
.sidebar {
  inset: 0 auto 0 0;
  width: min(18rem, 88vw);
  height: 100dvh;
  flex-direction: column;
  gap: clamp(0.5rem, 2vw, 1.5rem);
  padding: clamp(0.5rem, 2vw, 1.75rem) 0.875rem clamp(0.5rem, 2vw, 1rem);
  border: 0;
  border-right: 1px solid var(--border);
  background: var(--surface);
  color: inherit;
}
.sidebar:popover-open {
  display: flex;
}
.sidebar::backdrop {
  background: rgb(0 0 0 / 50%);
}
.sidebar .brand {
  padding: 0 0.875rem;
}
.sidebar ul {
  display: grid;
  gap: 0.25rem;
  padding: 0;
  list-style: none;
}

.navigation-item {
  display: flex;
  width: 100%;
  min-height: var(--control-height);
  align-items: center;
  gap: 0.875rem;
  padding: 0.25rem 0.875rem;
  border: 0;
  border-radius: var(--control-radius);
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 500;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}
.navigation-item:hover {
  background: var(--background);
}
.navigation-item[aria-current] {
  background: var(--primary-tint);
  color: var(--primary);
}

.account {
  display: grid;
  gap: 0.25rem;
  margin-top: auto;
  padding-top: 0.75rem;
  border-top: 1px solid var(--border);
}

.content {
  display: flex;
  min-width: 0;
  max-width: 84rem;
  flex-direction: column;
  gap: 1.25rem;
  padding: 1.25rem 1rem 3rem;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
}
.page-header > * {
  min-width: 0;
}
.page-header h1 + p {
  margin-top: 0.25rem;
}

.back-link {
  display: inline-flex;
  min-height: 2.75rem;
  align-items: center;
  gap: 0.125rem;
  margin: -0.75rem 0 0 -0.375rem;
  font-weight: 500;
  text-decoration: none;
}

.stack {
  display: flex;
  min-width: 0;
  flex-direction: column;
  gap: 1rem;
}
.narrow {
  max-width: 44rem;
}
.columns {
  display: grid;
  align-items: start;
  gap: 1.25rem;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 24rem), 1fr));
}
.field-row {
  display: grid;
  align-items: start;
  gap: 1rem;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 10rem), 1fr));
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
}

@media (min-width: 62rem) {
  .signed-in {
    display: grid;
    grid-template-columns: 17rem minmax(0, 1fr);
  }
  .top-bar {
    display: none;
  }
  .sidebar {
    position: sticky;
    display: flex;
    width: auto;
  }
  .content {
    padding: 2.25rem 2.25rem 4rem;
  }
}
