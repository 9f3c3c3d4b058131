body { max-width: 460px; margin: 0 auto; padding: 16px 20px 32px; background: var(--background); }
main { display: grid; gap: 16px; }
h1 { font-size: 1.75rem; }
.status { display: grid; justify-items: center; gap: 8px; padding: 28px 0 4px; text-align: center; }
.status svg {
  width: 72px; height: 72px; margin-bottom: 20px; padding: 18px; border-radius: 50%;
  fill: none; stroke: currentColor; stroke-width: 2.4; stroke-linecap: round; stroke-linejoin: round;
}
svg.success { color: var(--surface); background: var(--success); box-shadow: 0 0 0 14px #065f4626; }
svg.danger { color: var(--surface); background: var(--danger); box-shadow: 0 0 0 14px #a5312c26; }
svg.warning { background: var(--highlight); box-shadow: 0 0 0 14px #ffc93c40; }
.panel { padding: 16px 16px 6px; border: 1.5px solid var(--border); border-radius: 16px; background: var(--surface); }
.label { font-size: 0.75rem; font-weight: 700; letter-spacing: 0.05em; text-transform: uppercase; }
.figure { margin: 4px 0; font-size: min(2.375rem, 9vw); }
.detail { font-size: 0.875rem; }
.footnote { text-align: center; }
dl { margin-top: 8px; font-size: 0.9375rem; }
dl div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 2px 16px; padding: 10px 0; }
dl div + div { border-top: 1px dashed var(--border); }
dd { font-weight: 600; }
dd.detail { width: 100%; font-weight: 400; text-align: right; }
dd.code { font-family: "JetBrains Mono", ui-monospace, monospace; font-weight: 500; }
