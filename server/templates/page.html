<!doctype html>
<html lang="pt-BR">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="format-detection" content="telephone=no">
  <title>{% block title %}{% endblock %} · Trecho</title>
  <style>
    @font-face {
      font-family: "Space Grotesk";
      font-weight: 700;
      src: url(data:font/woff2;base64,{{ crate::routes::html::encode_display_font() }});
    }
    :root {
      --background: #f6f4ef; --surface: #fff; --border: #e7e4db;
      --text: #1a1c20; --text-secondary: #5b606c; --text-on-inverse-secondary: #c7cad1;
      --highlight: #ffc93c; --success: #065f46; --danger: #a5312c;
    }
    * { box-sizing: border-box; margin: 0; }
    body { color: var(--text); font-family: Inter, -apple-system, Roboto, Arial, sans-serif; line-height: 1.38; overflow-wrap: anywhere; }
    h1, .logo, .figure { font-family: "Space Grotesk", sans-serif; font-weight: 700; letter-spacing: -0.02em; line-height: 1.18; }
    .logo { display: flex; align-items: center; gap: 0.4em; font-size: 22px; white-space: nowrap; }
    .secondary, dt { color: var(--text-secondary); }
    {% block style %}{% endblock %}
  </style>
</head>
<body>
  <header>
    <p class="logo">
      <svg width="34" height="34" viewBox="0 0 96 96" aria-hidden="true">
        <rect width="96" height="96" rx="26" fill="#ff7a1a"/>
        <path fill="#1a1c20" d="M22 20h52a4 4 0 0 1 4 4v8a4 4 0 0 1-4 4H55l10 37.5a3.5 3.5 0 0 1-3.4 4.5H34.4a3.5 3.5 0 0 1-3.4-4.5L41 36H22a4 4 0 0 1-4-4v-8a4 4 0 0 1 4-4z"/>
        <path fill="#ffc93c" d="M47 37h2l.4 7h-2.8zM46.4 49h3.2l.5 9.5h-4.2zM45.6 64h4.8l.8 14h-6.4z"/>
      </svg>
      Trecho
    </p>
    {% block header %}{% endblock %}
  </header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
