body {
  display: grid;
  grid-template-rows: 1fr auto;
  place-items: center;
  gap: 24px;
  min-height: 100svh;
}

.notice {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 24rem;
  text-align: center;
  text-wrap: balance;
}

.notice h1 {
  font-size: 1.25rem;
}

.notice p {
  color: var(--muted);
}

.notice-illustration {
  display: grid;
  place-items: center;
  width: 132px;
  height: 132px;
  margin-bottom: 8px;
  border-radius: 50%;
}

.notice-illustration svg {
  width: 48px;
  fill: none;
  stroke: var(--accent);
  stroke-width: 2;
  stroke-linecap: round;
}

.notice-button {
  display: grid;
  align-items: center;
  min-height: 52px;
  margin-top: 12px;
  padding-inline: 28px;
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  text-decoration: none;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
}
