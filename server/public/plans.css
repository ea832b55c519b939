.plan {
  width: var(--plan-size);
  height: var(--plan-size);
  padding: 6px;
  overflow: visible;
  border-radius: 14px;
}

.plan polygon {
  fill: var(--floor);
  stroke: var(--wall);
  stroke-width: 2px;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.plan circle {
  fill: var(--accent);
}

.plan text {
  fill: var(--on-accent);
  font-size: 11px;
  font-weight: 700;
  text-anchor: middle;
  dominant-baseline: central;
}

.rooms-empty .plan {
  --plan-size: 96px;
  padding: 16px;
}

.rooms-empty polygon {
  fill: none;
  stroke: var(--accent);
  stroke-dasharray: 5 4;
}

.sides {
  grid-column: 1 / -1;
  font-size: 0.875rem;
}

/* The negative margins fit a 44 px touch target into the height of one line. */
.sides summary {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  margin: -12px 0 -10px calc(var(--plan-size) + 4px);
  padding-inline: 8px;
  border-radius: 14px;
  outline-offset: -6px;
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
  cursor: pointer;
}

.sides summary::-webkit-details-marker {
  display: none;
}

.sides summary::after {
  content: '';
  width: 7px;
  height: 7px;
  border: solid;
  border-width: 0 2px 2px 0;
  transform: translateY(-1px) rotate(45deg);
}

.sides[open] summary::after {
  transform: translateY(2px) rotate(225deg);
}

.sides-content {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
  padding-block: 8px 4px;
}

.sides .plan {
  flex: 1 1 232px;
  height: 232px;
  padding: 16px;
}

.sides ul {
  display: grid;
  flex: 3 1 18rem;
  grid-template-columns: repeat(auto-fill, minmax(7.5rem, 1fr));
  gap: 8px;
  padding: 0;
}

.sides li {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 600;
}

.sides b {
  flex: none;
  min-width: 1.5rem;
  border-radius: 0.75rem;
  background: var(--accent-surface);
  color: var(--accent);
  font-size: 0.75rem;
  line-height: 1.5rem;
  text-align: center;
}

@media print, (min-width: 56rem) {
  .sides-content {
    padding-left: calc(var(--plan-size) + 12px);
  }
}

@media print {
  .sides summary {
    display: none;
  }

  .sides::details-content {
    content-visibility: visible;
  }

  .sides .plan {
    flex: 0 0 160px;
    height: 150px;
    padding: 8px;
  }
}
