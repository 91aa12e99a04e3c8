:root {
  --panel: #071a3d;
  --action: #1769e0;
  --action-text: #1259bf;
  --tint: #eef5ff;
  --accent: #ffc928;
  --background: #f6f8fc;
  --card: #ffffff;
  --border: #dde4ef;
  --heading: #0e1c36;
  --body: #33415c;
  --secondary: #586a86;
  --danger: #d92d20;
  --danger-text: #991b1b;
  --gutter: max(16px, (100% - 640px) / 2);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--body);
  font: 1rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 20px var(--gutter) 24px;
  border-radius: 0 0 20px 20px;
  background: var(--panel);
  color: var(--card);
}

.brand {
  display: flex;
  gap: 8px;
  align-items: center;
  margin: 0 0 20px;
  font-size: 1.1875rem;
  font-weight: 700;
}

.brand svg {
  color: var(--accent);
}

h1 {
  margin: 0;
  font-size: 1.625rem;
  line-height: 1.2;
}

h2 {
  margin: 0 0 8px;
  color: var(--heading);
  font-size: 1.1875rem;
  line-height: 1.3;
}

main {
  display: grid;
  gap: 12px;
  padding: 16px var(--gutter) 8px;
}

section {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
}

section > :first-child {
  margin-top: 0;
}

section > :last-child {
  margin-bottom: 0;
}

p,
ul,
dl {
  margin: 8px 0;
}

ul {
  padding-left: 20px;
}

li + li,
dd + dt {
  margin-top: 8px;
}

dt,
label,
strong {
  color: var(--heading);
  font-weight: 600;
}

dd {
  margin: 0;
}

a {
  color: var(--action-text);
}

label {
  display: block;
  margin: 16px 0 6px;
  font-size: 0.875rem;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 14px;
  font: inherit;
}

input {
  border: 1px solid var(--secondary);
  color: var(--heading);
}

input[aria-invalid="true"] {
  border-color: var(--danger);
}

button {
  margin-top: 16px;
  border: 0;
  background: var(--action);
  color: var(--card);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button.danger {
  background: var(--danger);
}

button.secondary {
  margin-top: 8px;
  background: var(--tint);
  color: var(--action-text);
}

:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

.error {
  margin-bottom: 0;
  color: var(--danger-text);
  font-size: 0.875rem;
}

footer {
  padding: 0 var(--gutter) 32px;
  color: var(--secondary);
  font-size: 0.875rem;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 12px;
}

footer p {
  margin: 0;
}
