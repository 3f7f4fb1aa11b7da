@font-face {
  font-family: Roboto;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/Roboto_400Regular.ttf');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/Roboto_700Bold.ttf');
}

@font-face {
  font-family: Roboto;
  font-weight: 900;
  font-display: swap;
  src: url('../fonts/Roboto_900Black.ttf');
}

/* The values of the app's constants/theme.js. */
:root {
  --background: #010914;
  --surface: #010e1e;
  --card-gradient: linear-gradient(#011a35, #010e1e);
  --border: #1a2d45;
  --border-strong: #33496a;
  --primary-button: #1a73e8;
  --text: #fff;
  --text-secondary: #c5d0dc;
  --text-muted: #8395ac;
  --accent: #2f8cff;
  --accent-text: #7fb6ff;
  --glow: #0099ff4d;
  --success: #7bc47f;
  --danger: #ff6b6b;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 24px 16px;
  background: radial-gradient(circle at 90% 0, var(--glow), transparent max(300px, 45vw)) var(--background);
  color: var(--text);
  font: 0.9375rem / 1.35 Roboto, system-ui, sans-serif;
}

main {
  display: grid;
  gap: 20px;
  width: 100%;
  max-width: 400px;
}

header,
footer,
.message {
  text-align: center;
}

header img {
  margin-bottom: 8px;
  border-radius: 14px;
}

.eyebrow {
  color: var(--accent-text);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 1.5px;
  text-transform: uppercase;
}

h1 {
  margin-top: 4px;
  font-size: 1.75rem;
  font-weight: 900;
  line-height: 1.2;
  text-wrap: balance;
}

h1::after {
  content: '';
  display: block;
  width: 60px;
  height: 4px;
  margin: 12px auto 0;
  border-radius: 2px;
  background: var(--accent);
}

.message,
strong {
  color: var(--text-secondary);
}

.permissions {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card-gradient);
  color: var(--text-secondary);
}

.permissions li {
  display: flex;
  gap: 12px;
}

.permissions li::before {
  content: '';
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
}

.allowed::before {
  background: var(--success);
  mask: url('allowed.svg');
}

.denied::before {
  background: var(--text-muted);
  mask: url('denied.svg');
}

form {
  display: grid;
  gap: 8px;
}

label {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
}

input {
  width: 100%;
  padding: 12px;
  border: 1px solid var(--border-strong);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: 0.15em;
  text-align: center;
  text-transform: uppercase;
}

input::placeholder {
  color: var(--text-muted);
  font-weight: 400;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.note,
.error {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.error {
  color: var(--danger);
}

.button {
  display: grid;
  place-items: center;
  min-height: 50px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.primary {
  border-color: transparent;
  background: var(--primary-button);
}

form .primary {
  margin-top: 8px;
}

.button:hover {
  border-color: var(--accent-text);
}

.button:active,
[aria-busy] .button {
  opacity: 0.65;
}

@media (min-width: 600px) {
  main {
    max-width: 480px;
    padding: 32px 40px;
    border: 1px solid var(--border);
    border-radius: 24px;
    background: var(--background);
  }
}
