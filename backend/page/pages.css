@import '@fontsource-variable/inter/wght.css';
@import 'leaflet/dist/leaflet.css';

/* The app's look, as LOOK.md gives it. */
:root {
  --ink: #0f1115;
  --card: #17191f;
  --raised: #23252f;
  --glass: rgba(15, 17, 21, 0.9);
  --hairline: rgba(6, 182, 212, 0.16);
  --edge: rgba(6, 182, 212, 0.55);
  --handle: #475569;
  --accent: #06b6d4;
  --highlight: #22d3ee;
  --live: #7fff00;
  --text: #ffffff;
  --secondary: #cbd5e1;
  --quiet: #94a3b8;
  --warning: #f59e0b;
  --sos: #991b1b;
  --map-backdrop: #e9e6dd;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--highlight);
  outline-offset: 2px;
}

body {
  background: var(--ink);
  color: var(--secondary);
  font:
    500 0.9375rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  color: var(--text);
  font-size: clamp(1.25rem, 8vw, 1.75rem);
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
.small {
  color: var(--quiet);
  font-size: 0.8125rem;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 800;
}
.wordmark svg {
  width: 28px;
  fill: var(--live);
  stroke-linecap: round;
  stroke-linejoin: round;
}
.wordmark .peaks {
  fill: var(--handle);
  stroke: var(--handle);
}
.wordmark .trail {
  fill: none;
  stroke: var(--highlight);
}

.button,
.pill {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 8px 20px;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:active,
.pill:active {
  transform: scale(0.96);
}
.button {
  width: 100%;
  min-height: 56px;
  border: 0;
  border-radius: 16px;
  background: var(--accent);
  color: var(--ink);
  font-size: 1rem;
}
.button.secondary {
  background: var(--raised);
  color: var(--text);
}
.button.quiet {
  background: none;
  color: var(--highlight);
}
.pill {
  min-height: 44px;
  border: 1px solid var(--edge);
  border-radius: 22px;
  background: var(--glass);
  color: var(--text);
}

.notice {
  display: grid;
  gap: 16px;
  max-width: 30rem;
  margin: 0 auto;
  padding: 32px 20px;
}

.notice summary {
  padding: 12px 0;
  color: var(--highlight);
  font-weight: 700;
  cursor: pointer;
}
.notice summary ~ * {
  margin-top: 12px;
}

.map-frame {
  position: relative;
  height: 52vh;
  isolation: isolate;
}
#map {
  height: 100%;
  background: var(--map-backdrop);
  font: inherit;
  isolation: isolate;
}
#map .outline {
  stroke: var(--ink);
}
#map .leaflet-bar {
  display: grid;
  gap: 8px;
  margin: 16px;
  border: 0;
  box-shadow: none;
}
#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  border: 1px solid var(--edge);
  border-radius: 50%;
  background: var(--glass);
  color: var(--text);
  font: inherit;
  font-size: 22px;
  line-height: 40px;
}
#map .leaflet-bar .leaflet-disabled {
  color: var(--quiet);
}
.map-buttons {
  position: absolute;
  top: 16px;
  right: 16px;
  display: grid;
  gap: 8px;
}

.rider {
  display: grid;
  place-items: center;
  height: 100%;
  border: 3px solid var(--ink);
  border-radius: 50%;
  background: var(--quiet);
  color: var(--ink);
  font-size: 18px;
  font-weight: 800;
}
.rider.live {
  background: var(--live);
}
.rider.sos {
  border-color: var(--text);
  background: var(--sos);
  color: var(--text);
  font-size: 13px;
}

.panel {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 12px;
  margin-top: -28px;
  padding: 20px;
  border-radius: 32px 32px 0 0;
  background: var(--ink);
}
.panel .wordmark {
  order: 1;
  margin-top: 20px;
}
.panel footer {
  display: grid;
  gap: 8px;
  order: 2;
}

.status {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 4px;
  color: var(--quiet);
  font-weight: 700;
}
.status::before {
  content: '';
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: currentColor;
}
.status.live {
  color: var(--live);
}

.banner {
  padding: 16px;
  border-radius: 20px;
  font-size: 1rem;
}
.banner strong {
  display: block;
  font-size: 1.3125rem;
  font-weight: 800;
}
.banner.sos {
  background: var(--sos);
  color: var(--text);
}
.banner.warning {
  background: var(--warning);
  color: var(--ink);
}

dl {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
dl > div {
  flex: auto;
  padding: 12px 16px;
  border: 1px solid var(--hairline);
  border-radius: 20px;
  background: var(--card);
}
dt {
  color: var(--quiet);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
dd {
  color: var(--text);
  font-size: 1rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}
.figures dd {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}
.facts > div {
  width: 100%;
}
#coordinates {
  user-select: all;
}

@media (min-width: 800px) {
  .notice {
    margin-top: 10vh;
    padding: 32px;
    border: 1px solid var(--hairline);
    border-radius: 24px;
    background: var(--card);
  }
  .watch {
    display: flex;
    flex-direction: row-reverse;
    height: 100vh;
  }
  .map-frame {
    flex: 1;
    height: auto;
  }
  .panel {
    width: 25rem;
    margin: 0;
    padding: 24px;
    border-radius: 0;
    overflow-y: auto;
  }
  .panel .wordmark {
    order: 0;
    margin: 0 0 20px;
  }
  .panel footer {
    margin-top: auto;
    padding-top: 20px;
  }
}
