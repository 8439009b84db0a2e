/* The tokens of LOOK.md, and the layout of the page. */
:root {
  color-scheme: light dark;
  --background: #e8ebf7;
  --surface: #ffffff;
  --surface-muted: #d8dff0;
  --divider: #e4e8f4;
  --text: #14182b;
  --text-muted: #515b77;
  --accent: #c91818;
  --on-accent: #ffffff;
  --success: #17703c;
  --hero: #18204a;
  --hero-text: #ffffff;
  --hero-muted: #c3ccea;
  --hero-rule: #ffffff14;
  --hero-margin: #ff5a4d;
  --hero-accent: #ff7a6e;
  --blue: #2b55c7;
  --blue-background: #e1e7f7;
  --amber: #8a5200;
  --amber-background: #efe7db;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1e1e24;
    --surface: #2a2b33;
    --surface-muted: #383b48;
    --divider: #383b48;
    --text: #f1f2f8;
    --text-muted: #a9b1c6;
    --accent: #ff7a6e;
    --on-accent: #1e1e24;
    --success: #6fd79a;
    --hero: #27305f;
    --blue: #aebeea;
    --blue-background: #2a3965;
    --amber: #d3bd9e;
    --amber-background: #4b3822;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.45 'Figtree Variable',
    sans-serif;
  font-variant-numeric: tabular-nums;
}

#root {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 44rem;
  min-height: 100vh;
  margin: auto;
  padding: 32px 16px 24px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

header img {
  width: 48px;
  height: 48px;
}

h1 {
  flex: 1 1 12rem;
  font-size: clamp(1.25rem, 5vw, 1.75rem);
  font-weight: 800;
  line-height: 1.15;
}

h2 {
  margin: 12px 4px 10px;
  font-size: 1.125rem;
  font-weight: 700;
}

h3 {
  font-size: 1rem;
  font-weight: 600;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

footer {
  display: grid;
  gap: 4px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

footer .icon {
  width: 18px;
  color: var(--success);
  vertical-align: -4px;
}

button {
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button:hover {
  opacity: 0.9;
}

button:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
