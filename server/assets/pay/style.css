:root {
  color-scheme: light;
  --primary: #4f46e5;
  --text: #0f172a;
  --secondary: #475569;
  --border: #e2e8f0;
}
.info {
  --ink: #3730a3;
  --tint: #eef2ff;
}
.good {
  --ink: #065f46;
  --tint: #d1fae5;
}
.warning {
  --ink: #78350f;
  --tint: #fef3c7;
}
.danger {
  --ink: #991b1b;
  --tint: #fee2e2;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 36rem;
  margin: 0 auto;
  padding: 20px 12px 40px;
  background: #f8fafc;
  color: var(--text);
  font:
    1.25rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
footer {
  padding: 0 8px;
}
main,
section,
dl {
  display: grid;
  gap: 16px;
}
main {
  margin: 16px 0 28px;
}
section {
  padding: 20px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 2px 8px rgb(0 0 0 / 4%);
}

h1 {
  font-size: 1.625rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.375rem;
}
h3 {
  font-size: 1.25rem;
}
small {
  display: block;
  font-size: 1.125rem;
}
.quiet,
small,
dt {
  color: var(--secondary);
}

.standing {
  border-top: 6px solid var(--ink);
  gap: 12px;
  text-align: center;
}
.chip {
  justify-self: center;
  padding: 4px 20px;
  border-radius: 999px;
  font-size: 1.25rem;
}
.chip,
.notice {
  background: var(--tint);
  color: var(--ink);
}
.figure {
  display: block;
  font-size: min(3.25rem, 13vw);
  line-height: 1.15;
}
.long .figure {
  font-size: min(2.5rem, 9vw);
}
.summary {
  text-wrap: balance;
}
.notice {
  padding: 16px;
  border-radius: 12px;
  text-align: left;
}

dl {
  gap: 10px;
}
dl div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
}
.bank div {
  display: block;
}
.bank dd {
  font-size: 1.375rem;
  font-weight: 700;
  -webkit-user-select: all;
  user-select: all;
}
.sums,
h3 {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
h3 + .sums {
  padding: 0;
  border: 0;
}
.sums dt {
  flex: 1 1 6em;
  color: inherit;
}
.sums dd {
  margin-left: auto;
  font-variant-numeric: tabular-nums;
}
.total {
  font-weight: 700;
}

a {
  color: var(--primary);
}
footer a {
  display: block;
  width: fit-content;
  padding: 10px 0;
  font-weight: 700;
}
.button {
  display: block;
  width: 100%;
  padding: 16px 8px;
  border: 2px solid var(--primary);
  border-radius: 12px;
  background: #fff;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.main {
  margin-top: 4px;
  background: var(--primary);
  color: #fff;
  font-size: 1.5rem;
}
.button:active {
  opacity: 0.75;
}
:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 3px;
}
