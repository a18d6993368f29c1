:root {
  --primary: #ff9401;
  --primary-text: #a84f00;
  --text: #222b45;
  --text-secondary: #626b80;
  --surface: #ffffff;
  --background: #f5f6f8;
}

body {
  max-width: 480px;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 8px 0 24px;
  font-size: 1.4rem;
  font-weight: 700;
}

header rect {
  fill: var(--primary);
}

header path {
  fill: none;
  stroke: var(--text);
  stroke-width: 112;
  stroke-linecap: round;
  stroke-linejoin: round;
}

main {
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
}

img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  object-fit: cover;
}

article {
  display: grid;
  gap: 8px;
  padding: 16px;
}

h1 {
  margin: 0;
  font-size: 1.5rem;
  line-height: 1.2;
}

p {
  margin: 0;
  color: var(--text-secondary);
}

.label {
  color: var(--primary-text);
  font-size: 0.8rem;
  font-weight: 600;
  text-transform: uppercase;
}

.facts {
  color: var(--text);
  font-weight: 600;
}

.button {
  box-sizing: border-box;
  width: 100%;
  margin-top: 12px;
  padding: 15px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

footer {
  padding: 24px 16px;
  font-size: 0.9rem;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 12px;
  color: var(--primary-text);
  font-weight: 600;
}
