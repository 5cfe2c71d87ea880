@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/Poppins-SemiBold.ttf');
}

:root {
  --page: #fafafa;
  --card: #ffffff;
  --muted: #f4f5f7;
  --primary: #111827;
  --secondary: #4b5563;
  --outline: #6b7280;
  --brand: #10b981;
  --brand-text: #047857;
  --brand-tint: #e2f7f0;
  --hero: linear-gradient(135deg, #047857, #065f46 55%, #064e3b);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0e1a;
    --card: #111827;
    --muted: #1f2937;
    --primary: #fafafa;
    --secondary: #9ca3af;
    --brand: #34d399;
    --brand-text: #34d399;
    --brand-tint: #173639;
    --hero: linear-gradient(135deg, #0f3d31, #0e2a23 55%, #062018);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--primary);
  font: 1rem/1.5 Poppins, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 28px 0 72px;
  background: var(--hero);
}

header .column {
  padding: 0 24px;
}

h1 {
  color: #ffffff;
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.33;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

a {
  color: var(--brand-text);
}

footer {
  color: var(--secondary);
  font-size: 0.8125rem;
  text-align: center;
}

footer p {
  margin: 16px 0;
}

.column {
  max-width: 560px;
  margin: 0 auto;
  padding: 0 16px;
}

.brand {
  margin-bottom: 20px;
  color: #a7f3d0;
  font-weight: 600;
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  margin-top: -48px;
  padding: 20px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 2px 16px rgb(17 24 39 / 10%);
}

.caption {
  color: var(--secondary);
  font-size: 0.875rem;
}

.panel {
  padding: 16px;
  border-radius: 14px;
  background: var(--muted);
  white-space: pre-line;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.button {
  flex: 1 1 128px;
  padding: 13px 20px;
  border: 1px solid var(--brand);
  border-radius: 26px;
  background: var(--brand);
  color: #0a0e1a;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button.secondary {
  border-color: var(--outline);
  background: none;
  color: var(--primary);
}

.button:active {
  opacity: 0.7;
}
