.icon {
  flex: none;
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  padding: 10px 24px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 16px;
  background: var(--surface-muted);
}

.segments button {
  padding: 0 16px;
  border-radius: 13px;
  color: var(--text-muted);
  font-size: 0.875rem;
}

.segments [aria-pressed='true'] {
  background: var(--surface);
  color: var(--text);
}

.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--amber-background);
  color: var(--amber);
  font-weight: 600;
}

.banner p {
  flex: 1 1 12rem;
}

.banner.prompt {
  background: var(--surface);
  color: var(--text);
}

.card {
  padding: 4px 16px;
  border-radius: 20px;
  background: var(--surface);
  list-style: none;
}

.card li {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 14px 0;
}

.card li + li {
  border-top: 1px solid var(--divider);
}

.card p,
.card time {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.rowText {
  flex: 1;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--blue-background);
  color: var(--blue);
  font-weight: 800;
}

.empty {
  padding: 32px 16px;
  text-align: center;
}

.sheet {
  width: 72px;
  height: 84px;
  margin: 0 auto 20px;
  border-radius: 14px;
  rotate: -6deg;
  background:
    linear-gradient(var(--accent) 0 0) 14px 0 / 2px 100% no-repeat,
    repeating-linear-gradient(transparent 0 13px, var(--surface-muted) 0 15px),
    var(--background);
}
