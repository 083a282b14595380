@font-face {
  font-family: Figtree;
  font-display: swap;
  src: url('/fonts/400Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url('/fonts/700Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f4efe6;
  --surface: #ffffff;
  --text-primary: #0d2446;
  --text-body: #22365a;
  --text-secondary: #52688a;
  --accent: #0f6a96;
  --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #08152d;
    --surface: #112649;
    --text-primary: #ffffff;
    --text-body: #dce6f3;
    --text-secondary: #a3b5ce;
    --accent: #6cc3ec;
    --danger: #f29590;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 42rem;
  margin: auto;
  padding: 0.5rem 1rem 2rem;
  background: var(--background);
  color: var(--text-body);
  font:
    1rem/1.55 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
section,
form,
header,
footer {
  display: grid;
  gap: 0.75rem;
}
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 1.5rem;
}
nav strong {
  margin-right: auto;
  color: var(--text-primary);
  font-size: 1.3rem;
}
body > nav {
  padding: 0.5rem;
}
a {
  padding: 0.65rem 0;
  color: var(--accent);
  font-weight: 700;
}
nav a,
form a {
  text-decoration: none;
}
:focus-visible {
  outline: 2px solid var(--accent);
}
header {
  padding: 2.25rem 1.5rem;
  border-radius: 1.5rem;
  background:
    linear-gradient(200deg, #ffffff12 40%, transparent 40.2%),
    linear-gradient(160deg, #0a1936, #0e2a52);
  color: #dce6f3;
}
h1 {
  color: #ffffff;
  font-size: 1.75rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
h2 {
  color: var(--text-primary);
  font-size: 1.15rem;
  line-height: 1.25;
}
section,
form {
  padding: 1.5rem;
  border-radius: 1.5rem;
  background: var(--surface);
  box-shadow: 0 14px 28px -16px #0d244638;
}
label {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
input,
button {
  width: 100%;
  min-height: 3.25rem;
  padding: 0.5rem 1rem;
  font: inherit;
  font-weight: 700;
}
input {
  border: 1.5px solid var(--text-secondary);
  border-radius: 1rem;
  background: none;
  color: var(--text-primary);
}
button {
  border: 0;
  border-radius: 1.625rem;
  background: var(--accent);
  color: var(--surface);
  cursor: pointer;
}
button:active {
  opacity: 0.65;
}
button.destructive {
  background: var(--danger);
}
form a {
  text-align: center;
}
[role='alert'] {
  color: var(--danger);
  font-weight: 700;
}
footer {
  gap: 0.25rem;
  padding: 1.25rem 0.5rem 0;
  color: var(--text-secondary);
  font-size: 0.9rem;
}
