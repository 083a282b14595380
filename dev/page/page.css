@font-face {
  font-family: Figtree;
  font-weight: 400;
  src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--textPrimary);
  font:
    15px/1.35 Figtree,
    sans-serif;
}

.page {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: start;
  gap: 40px;
  max-width: 1440px;
  margin: auto;
  padding: 24px 40px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 20px;
}

h1 {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 28px;
}

h1::before {
  content: '';
  width: 44px;
  height: 44px;
  border-radius: 11px;
  background: url('../../assets/brand/icon.png') center / cover;
}

.sections {
  columns: 400px;
  column-gap: 16px;
}

section {
  margin-bottom: 16px;
  padding: 18px 20px 8px;
  break-inside: avoid;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 6px 20px -6px var(--divider);
}

h2 {
  display: flex;
  justify-content: space-between;
  margin-bottom: 4px;
  color: var(--textSecondary);
  font-size: 12px;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

h2 span {
  color: var(--accent);
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

:is(button, select):disabled {
  opacity: 0.5;
  cursor: default;
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 0;
}

.row + .row {
  border-top: 1px solid var(--divider);
}

.row-label {
  flex: 1;
  font-weight: 600;
}

.row-label small {
  display: block;
  color: var(--textSecondary);
  font-size: 13px;
  font-weight: 400;
}

button,
select,
input {
  height: 36px;
  padding: 0 14px;
  border: 0;
  border-radius: 999px;
  background: var(--surfaceInset);
  color: inherit;
  font:
    600 14px Figtree,
    sans-serif;
  white-space: nowrap;
}

input,
select {
  width: 190px;
}

select {
  border-right: 10px solid transparent;
  cursor: pointer;
}

button {
  background: var(--accentSurface);
  color: var(--accent);
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

:focus-visible {
  outline: 2px solid var(--accent);
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 999px;
  background: var(--surfaceInset);
}

.segments button {
  height: 30px;
  padding: 0 12px;
  background: none;
  color: var(--textBody);
}

.segments button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--onAccent);
}

.notice {
  padding: 10px 16px;
  border-radius: 20px;
  font-size: 14px;
}

section .notice {
  margin-bottom: 10px;
}

.badge {
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}

.alert-dot {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 8px;
  border-radius: 50%;
}

.accent {
  background: var(--accentSurface);
  color: var(--accent);
}

.stale {
  background: var(--staleSurface);
  color: var(--stale);
}

.danger {
  background: var(--dangerSurface);
  color: var(--danger);
}

@media (width < 900px) {
  .page {
    grid-template-columns: 1fr;
    padding: 16px;
  }
}
