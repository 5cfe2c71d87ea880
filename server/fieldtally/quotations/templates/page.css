:root {
  --divider: #e5e7eb;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --divider: #374151;
    --danger: #f87171;
  }
}

.notice {
  padding: 16px;
  border-radius: 14px;
  background: var(--muted);
}

.notice.accepted,
.badge {
  background: var(--brand-tint);
  color: var(--brand-text);
}

.badge {
  padding: 2px 8px;
  border-radius: 12px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.number {
  white-space: nowrap;
}

.actions .button {
  flex-basis: auto;
}

.logo {
  max-width: 180px;
  max-height: 56px;
  padding: 4px;
  border-radius: 8px;
  background: #ffffff;
}

.total {
  font-size: 2.25rem;
  font-weight: 700;
  line-height: 1.3;
}

.multiline {
  white-space: pre-line;
}

.row {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}

.row > :last-child {
  flex: none;
  max-width: 60%;
}

.items {
  padding: 0;
}

.items li {
  padding: 12px 0;
  border-bottom: 1px solid var(--divider);
}

.totals,
form {
  display: grid;
  gap: 8px;
}

strong,
.grand-total {
  font-weight: 600;
}

#answer {
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}

label,
.error {
  font-size: 0.875rem;
}

.error {
  color: var(--danger);
}

input,
textarea {
  width: 100%;
  padding: 13px 20px;
  border: 1px solid var(--outline);
  border-radius: 26px;
  background: none;
  color: inherit;
  font: inherit;
  resize: none;
}

[aria-invalid] {
  border-color: var(--danger);
}

button.button {
  margin-top: 8px;
}

button,
summary {
  cursor: pointer;
}

summary {
  padding: 10px 0;
  color: var(--secondary);
  text-align: center;
}
