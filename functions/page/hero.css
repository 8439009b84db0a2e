.hero {
  --text: var(--hero-text);
  --margin-offset: clamp(18px, 5vw, 36px);
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 8px;
  min-height: 15rem;
  padding: 28px var(--margin-offset) 28px calc(var(--margin-offset) * 1.8);
  border-radius: 24px;
  color: var(--hero-muted);
  background:
    linear-gradient(var(--hero-margin) 0 0) var(--margin-offset) 0 / 2px 100% no-repeat,
    repeating-linear-gradient(transparent 0 29px, var(--hero-rule) 0 30px),
    var(--hero);
}

.hero h2,
.hero code {
  margin: 0;
  color: var(--hero-text);
  font: inherit;
  font-size: clamp(2rem, 9vw, 3.25rem);
  font-weight: 800;
  line-height: 1.15;
}

.hero code {
  font-size: clamp(2rem, 10.5vw, 5rem);
  letter-spacing: 0.04em;
  word-spacing: 0.15em;
}

.hero .button {
  align-self: flex-start;
  margin-top: 12px;
}

.hero .outlined {
  border: 1.5px solid var(--hero-muted);
  background: var(--hero);
  color: var(--hero-text);
}

.hero progress {
  display: block;
  overflow: hidden;
  width: 100%;
  height: 8px;
  margin: 8px 0 12px;
  border: 0;
  border-radius: 4px;
  appearance: none;
  background: #ffffff29;
}

.hero progress::-webkit-progress-bar {
  background: none;
}

.hero progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--hero-accent);
}

.hero progress::-moz-progress-bar {
  border-radius: 4px;
  background: var(--hero-accent);
}

.hero .skeleton {
  width: 75%;
  height: 5rem;
  border-radius: 16px;
  background: var(--hero-rule);
}
