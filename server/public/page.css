* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--background);
  color: var(--foreground);
  font-family: 'Quicksand Variable', system-ui, sans-serif;
  font-weight: 500;
  line-height: 1.35;
  text-rendering: geometricPrecision;
  -webkit-text-size-adjust: 100%;
}

body {
  max-width: 60rem;
  margin-inline: auto;
  padding: 20px 16px 32px;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.2;
}

h2 {
  font-size: 1rem;
}

small {
  font-weight: 500;
  white-space: nowrap;
}

a {
  color: var(--accent);
  font-weight: 700;
}

a:active,
summary:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.dot-grid {
  background: radial-gradient(var(--grid) 1px, transparent 1.25px) center / 12px 12px var(--surface);
}

.masthead {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 12px;
}

.masthead p {
  margin-top: 2px;
  color: var(--muted);
  font-size: 0.875rem;
}

.masthead img {
  flex: none;
  margin-top: 4px;
}

.footnote {
  padding: 12px 12px 0;
  color: var(--muted);
  font-size: 0.75rem;
}

.app-link {
  margin-top: 24px;
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

.app-link a {
  padding-block: 14px;
  text-underline-offset: 3px;
  white-space: nowrap;
}

@media screen and (max-width: 36rem) {
  h1.is-long {
    font-size: 1.25rem;
  }
}

@media screen and (min-width: 56rem) {
  body {
    padding-block: 48px;
  }

  .masthead {
    margin-bottom: 20px;
  }

  .masthead h1 {
    font-size: 1.875rem;
  }
}

@page {
  margin: 14mm;
}

@media print {
  html {
    font-size: 12px;
  }

  body {
    max-width: none;
    padding: 0;
  }

  .footnote {
    font-size: 0.875rem;
  }

  .app-link {
    display: none;
  }
}
