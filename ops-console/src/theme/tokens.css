:root {
  --color-background: #f6f4ef;
  --color-surface: #ffffff;
  --color-surface-hover: #fbfaf7;
  --color-surface-muted: #ebe8e0;
  --color-surface-inverse: #1a1c20;
  --color-surface-photo: #24282f;
  --color-backdrop: rgb(26 28 32 / 55%);
  --color-border: #e7e4db;
  --color-divider: #f0ede7;
  --color-input-border: #787e8c;
  --color-text: #1a1c20;
  --color-text-secondary: #5b606c;
  --color-text-on-inverse: #ffffff;
  --color-text-on-inverse-secondary: #c7cad1;
  --color-accent: #ff7a1a;
  --color-accent-hover: #ff8c3a;
  --color-accent-pressed: #e5650a;
  --color-accent-text: #a84a06;
  --color-accent-tint: #fff1e4;
  --color-highlight: #ffc93c;
  --color-success: #065f46;
  --color-success-tint: #e6f5ef;
  --color-warning: #7a5108;
  --color-warning-tint: #fdf3df;
  --color-danger: #a5312c;
  --color-danger-pressed: #862520;
  --color-danger-tint: #fdecea;
  --color-info: #1f4573;
  --color-info-tint: #eaf0f8;
  --color-sky: #241436;

  --color-chart-fuel: var(--color-accent);
  --color-chart-pix: #2b2f38;
  --color-chart-bills: #2670b8;
  --color-chart-card: var(--color-highlight);
  --color-chart-atm: #8a3448;
  --color-chart-cashback: #0f8a66;

  --font-body: 'Inter', system-ui, sans-serif;
  --font-display: 'Space Grotesk', var(--font-body);
  --font-code: 'JetBrains Mono', ui-monospace, monospace;
  --text-title: 700 1.75rem/1.2 var(--font-display);
  --text-figure: 700 1.375rem/1.25 var(--font-display);
  --text-heading: 700 1.1875rem/1.25 var(--font-display);
  --text-body: 400 0.9375rem/1.45 var(--font-body);
  --text-detail: 400 0.875rem/1.4 var(--font-body);
  --text-label: 700 0.75rem/1.35 var(--font-body);

  --gap: 12px;
  --gap-section: 20px;
  --card-padding: 20px;
  --control-height: 44px;
  --control-height-small: 36px;
  --border: 1.5px solid var(--color-border);
  --radius-control: 12px;
  --radius-card: 16px;
  --radius-dialog: 20px;
  --shadow-overlay: 0 18px 50px rgb(26 28 32 / 22%);
}

/* An element with `data-tone` colours itself with these two properties. */
[data-tone='neutral'] {
  --tone-text: var(--color-text-secondary);
  --tone-tint: var(--color-surface-muted);
}

[data-tone='info'] {
  --tone-text: var(--color-info);
  --tone-tint: var(--color-info-tint);
}

[data-tone='accent'] {
  --tone-text: var(--color-accent-text);
  --tone-tint: var(--color-accent-tint);
}

[data-tone='success'] {
  --tone-text: var(--color-success);
  --tone-tint: var(--color-success-tint);
}

[data-tone='warning'] {
  --tone-text: var(--color-warning);
  --tone-tint: var(--color-warning-tint);
}

[data-tone='danger'] {
  --tone-text: var(--color-danger);
  --tone-tint: var(--color-danger-tint);
}
